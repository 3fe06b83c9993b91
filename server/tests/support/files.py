import io
from zipfile import ZIP_DEFLATED, ZipFile

from PIL import Image


def build_zip(content_by_name, compression=ZIP_DEFLATED):
    output = io.BytesIO()
    with ZipFile(output, "w", compression) as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    return output.getvalue()


def build_image(size=(40, 20), image_format="JPEG", mode="RGB", **save_options):
    output = io.BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def list_media_files(settings):
    return [path for path in settings.media_directory.rglob("*") if path.is_file()]
