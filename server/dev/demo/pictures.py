"""Draws the landscapes that the demo couple uses as photos."""

import math
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter, ImageOps
from PIL.Image import Resampling

Size = tuple[int, int]

# Within the medium size's edge, which spares the server one resize of each upload.
LANDSCAPE_SIZE = (1072, 603)
PORTRAIT_SIZE = (804, 1072)
# The colours of the upper sky, the horizon, the far hills and the near hills.
COLORS_BY_SCENE = {
    "sunset": ("#FBCBA4", "#E98F8C", "#C9798A", "#8B4F76"),
    "snow": ("#DCEBF9", "#B1C9E5", "#8FA9C9", "#496A90"),
    "meadow": ("#E8F4DA", "#B5D9AF", "#8DBB97", "#3F7F61"),
    "dusk": ("#CBC2EE", "#9388C8", "#7369A4", "#3D3568"),
    "coast": ("#D6F1F2", "#FCEBD0", "#6DB6C2", "#2F6F83"),
    "autumn": ("#FCEBC8", "#F3C58E", "#D9955F", "#96502F"),
}


def calculate_ridge_y(x: float, size: Size, phase: float, is_near: bool) -> float:
    width, height = size
    baseline, amplitude, frequency = (0.76, 0.03, 3.5) if is_near else (0.62, 0.07, 7)
    return height * baseline + min(size) * amplitude * math.sin(frequency * x / width + phase + 3)


def draw_person(draw: ImageDraw.ImageDraw, x: float, y: float, height: float, color: str) -> None:
    """(`x`, `y`) is the point between the feet."""
    radius = height * 0.15
    draw.circle((x, y - height + radius), radius, color)
    body_box = (x - radius * 1.05, y - height + radius * 2.2, x + radius * 1.05, y + radius * 2)
    draw.rounded_rectangle(body_box, radius * 0.9, color)


def draw_landscape(
    scene: str, phase: float = 0, size: Size = LANDSCAPE_SIZE, has_couple: bool = False
) -> bytes:
    """Return a JPEG. `phase` shifts the hills, the sun and the couple."""
    sky_color, horizon_color, far_color, near_color = COLORS_BY_SCENE[scene]
    width, height = size
    gradient = Image.linear_gradient("L").resize((1, height))
    image = ImageOps.colorize(gradient, sky_color, horizon_color).resize(size, Resampling.NEAREST)
    draw = ImageDraw.Draw(image, "RGBA")
    draw.circle((width * (0.5 + 0.24 * math.cos(phase)), height * 0.32), min(size) * 0.13, "#FFFC")
    for color, is_near in [(far_color, False), (near_color, True)]:
        ridge = [(x, calculate_ridge_y(x, size, phase, is_near)) for x in range(0, width + 1, 4)]
        draw.polygon([*ridge, (width, height), (0, height)], color)
    if has_couple:
        person_height = min(size) * 0.25
        left_x = width * (0.48 + 0.12 * math.sin(phase))
        for x, scale in [(left_x, 1), (left_x + person_height * 0.35, 0.92)]:
            y = calculate_ridge_y(x, size, phase, is_near=True)
            draw_person(draw, x, y, person_height * scale, near_color)
    output = BytesIO()
    # ImageDraw does not antialias.
    image.filter(ImageFilter.BoxBlur(0.7)).save(output, "JPEG", quality=90)
    return output.getvalue()
