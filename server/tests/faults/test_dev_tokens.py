from tests.support.subscriptions import STANDARD_MONTHLY, build_report, post_report


async def test_production_entry_rejects_the_dev_apps_purchase(start_production_server):
    _, account = await start_production_server()

    response = await post_report(account, build_report(STANDARD_MONTHLY))

    assert (response.status_code, await account.get_balance()) == (422, 30)


async def test_production_entry_rejects_the_dev_apps_id_token(start_production_server):
    _, account = await start_production_server()

    response = await account.client.post(
        "/auth/social", json={"provider": "google", "idToken": "fake:inventor@gmail.com"}
    )

    assert (response.status_code, response.json()["code"]) == (400, "id_token_invalid")
