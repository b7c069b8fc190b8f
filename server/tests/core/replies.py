def get_field_codes(response):
    return {path: error["code"] for path, error in response.json()["params"]["fields"].items()}
