#!/usr/bin/env bash
# Fails if the OpenAPI file or the client differs from what the server's routes generate.
set -euo pipefail

generated_files=(server/openapi.json packages/api/src/generated*)
checksums_before=$(cksum "${generated_files[@]}")
npm run --silent generate:api
if [[ $(cksum "${generated_files[@]}") != "$checksums_before" ]]; then
	echo "Outdated and now regenerated: ${generated_files[*]}. Commit them." >&2
	exit 1
fi
