import pytest


async def list_titles(account, **params):
    return [item["title"] for item in (await account.get_json("/projects", **params))["items"]]


async def test_new_account_has_no_projects(account):
    assert await account.get_json("/projects") == {"items": [], "nextCursor": None}


async def test_projects_are_listed_most_recently_updated_first(account):
    first = await account.create_project("First")
    await account.create_project("Second")

    await account.client.patch(f"/projects/{first['id']}", json={"description": "Updated"})

    assert await list_titles(account) == ["First", "Second"]


async def test_rename_keeps_description(account):
    project = await account.create_project("Old", "A hinge.")

    response = await account.client.patch(f"/projects/{project['id']}", json={"title": " New "})

    assert (response.json()["title"], response.json()["description"]) == ("New", "A hinge.")


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("DRONE", ["Foldable drone arm"]),
        ("arm fold", ["Foldable drone arm"]),
        ("냉각", ["배터리 냉각판"]),
        ("%", ["100% recycled"]),
        ("_", []),
        ("'; DROP TABLE projects; --", []),
    ],
)
async def test_search_matches_title_words_literally(account, search, expected):
    for title in ("Foldable drone arm", "배터리 냉각판", "100% recycled"):
        await account.create_project(title)

    assert await list_titles(account, search=search) == expected


async def test_cursor_continues_after_first_page(account):
    for index in range(31):
        await account.create_project(f"Project {index}")
    first_page = await account.get_json("/projects")

    assert await list_titles(account, cursor=first_page["nextCursor"]) == ["Project 0"]


async def test_malformed_cursor_is_refused(account):
    response = await account.client.get("/projects", params={"cursor": "not a cursor"})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "cursor"})


@pytest.mark.parametrize("title", ["", "   ", "x" * 121])
async def test_title_outside_length_limits_is_refused(account, title):
    response = await account.client.post("/projects", json={"title": title})

    assert (response.status_code, response.json()["params"]) == (422, {"field": "body.title"})


async def test_title_length_counts_code_points(account):
    project = await account.create_project("🚁" * 120)

    assert project["title"] == "🚁" * 120


async def test_nul_in_pasted_text_is_removed(account):
    project = await account.create_project("Arm", "A hin\x00ge.")

    assert project["description"] == "A hinge."


async def test_deleted_project_is_not_listed(account):
    project = await account.create_project()

    await account.client.delete(f"/projects/{project['id']}")

    assert await list_titles(account) == []
