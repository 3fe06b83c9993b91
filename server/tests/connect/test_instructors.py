from tests.support.responses import get_item_values


async def test_list_holds_only_instructors(student, instructor, author):
    assert get_item_values(await student.get("/instructors"), "nickname") == ["Instructor"]


async def test_subject_filter_ignores_case(create_member, student, instructor):
    await create_member(role="instructor", subjects=["Biology"])

    response = await student.get("/instructors", subject="MATHS")

    assert get_item_values(response, "nickname") == ["Instructor"]


async def test_list_omits_banned_instructor(run_command, student, instructor):
    await run_command("moderation", "ban", instructor.id)

    assert get_item_values(await student.get("/instructors"), "id") == []


async def test_list_omits_blocked_instructor(student, instructor):
    await student.put(f"/blocks/{instructor.id}")

    assert get_item_values(await student.get("/instructors"), "id") == []


async def test_subjects_are_counted_across_spellings(create_member, student):
    for subjects in [["Maths", "Biology"], ["maths"], ["Maths"]]:
        await create_member(role="instructor", subjects=subjects)

    response = await student.get("/subjects")

    assert response.json()["items"] == [
        {"name": "Maths", "instructorCount": 3},
        {"name": "Biology", "instructorCount": 1},
    ]
