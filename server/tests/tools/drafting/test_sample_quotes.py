from tests.support.accounts import build_drafting_input


async def test_sample_quotes_another_disclosure_where_it_names_the_feature(account):
    description = "This drone arm folds on a hinge, and nobody needs tools to lock it."

    run = await account.run_tool(build_drafting_input(description=description))

    quotes = {feature["name"]: feature["quote"] for feature in run["output"]["draft"]["features"]}
    assert (quotes["hinge"], quotes["tapered bore"]) == ("This drone arm folds on a hinge", None)
