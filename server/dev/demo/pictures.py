"""Draws the landscapes that the demo couple uses as photos."""

import math
from io import BytesIO

from PIL import Image, ImageDraw, ImageFilter

WIDTH, HEIGHT = 1600, 1200
# The colours of the sky, the far hills and the near hills.
COLORS_BY_SCENE = {
    "sunset": ("#FBD3B5", "#DE9C95", "#C66E7C"),
    "snow": ("#CFE1F4", "#98B5D2", "#6F94B9"),
    "meadow": ("#DDEFD9", "#97C3A5", "#5F9C7B"),
    "dusk": ("#D9D2EE", "#9D93C4", "#6C619E"),
}


def draw_landscape(scene: str, phase: float = 0) -> bytes:
    """Return a JPEG. `phase` shifts the hills and the sun."""
    sky_color, far_color, near_color = COLORS_BY_SCENE[scene]
    image = Image.new("RGB", (WIDTH, HEIGHT), sky_color)
    draw = ImageDraw.Draw(image)
    draw.circle((WIDTH * (0.5 + 0.14 * math.cos(phase)), HEIGHT * 0.33), 150, "#FFF8F0")
    for color, baseline, amplitude, wavelength in [
        (far_color, 0.64, 110, 170),
        (near_color, 0.76, 60, 330),
    ]:
        ridge = [
            (x, HEIGHT * baseline + amplitude * math.sin(x / wavelength + phase + 2))
            for x in range(0, WIDTH + 1, 4)
        ]
        draw.polygon([*ridge, (WIDTH, HEIGHT), (0, HEIGHT)], color)
    output = BytesIO()
    # ImageDraw does not antialias.
    image.filter(ImageFilter.GaussianBlur(1)).save(output, "JPEG", quality=90)
    return output.getvalue()
