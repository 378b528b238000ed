async def test_response_is_not_cacheable(account):
    response = await account.client.get("/projects")

    assert response.headers["Cache-Control"] == "no-store"
