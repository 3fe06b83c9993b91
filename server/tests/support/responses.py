def get_refusal(response):
    return response.status_code, response.json().get("code")


def get_item_values(response, field_name):
    return [item[field_name] for item in response.raise_for_status().json()["items"]]
