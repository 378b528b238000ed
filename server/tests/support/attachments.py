"""Uploads attachments, and builds the drawing that tests of several domains attach."""

from io import BytesIO

from PIL import Image, ImageDraw

from tests.support.accounts import read_json


def encode_image(image, image_format="PNG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def draw_hinge(mode="RGB", background="white", stroke="black"):
    image = Image.new(mode, (600, 400), background)
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((40, 160, 260, 240), outline=stroke, width=8)
    canvas.ellipse((250, 150, 350, 250), outline=stroke, width=8)
    canvas.line((350, 200, 560, 80), fill=stroke, width=8)
    return image


def build_drawing():
    return encode_image(draw_hinge())


async def post_attachment(account, project_id, content, filename="Notes.txt", **fields):
    path = f"/projects/{project_id}/attachments"
    return await account.client.post(path, files={"file": (filename, content)}, data=fields)


async def upload_attachment(account, project_id, content, filename="Notes.txt", **fields):
    """Return the attachment with its text, after extraction has finished."""
    response = await post_attachment(account, project_id, content, filename, **fields)
    return await account.get_json(f"/attachments/{read_json(response)['id']}/text")
