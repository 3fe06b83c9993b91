from mynah.schemas import ResponseSchema


class SiteResponse(ResponseSchema):
    url: str
    management_token: str
