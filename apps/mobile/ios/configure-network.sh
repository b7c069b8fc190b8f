#!/bin/sh
# Xcode build phase: allows cleartext to the local network in a debug build, and requires the
# server's host name in a release build.
set -e

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif [ -z "$TALLYSEAL_SERVER_HOST" ]; then
  echo "error: A release build needs the build setting TALLYSEAL_SERVER_HOST" >&2
  exit 1
fi
