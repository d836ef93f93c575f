"""Turns a patch into a recognizer input with another hand, pen, ruling and camera."""

import random

import numpy as np
from PIL import Image
from scipy import ndimage
from sheets import ROW_BOTTOM, ROW_HEIGHT, ROW_TOP

# These equal the constants of the same names in cropText.ts and frames.ts.
INPUT_SCALE = 2
INPUT_HEIGHT = 40
INPUT_ROW_TOP = 4
FRAME_WIDTH = 4

INPUT_ROW_HEIGHT = ROW_HEIGHT // INPUT_SCALE
ELASTIC_GRID_SPACING = 9
MARGIN_FRAME_COUNTS = [0, 0, 0, 0, 2, 6]


def pick_log_uniform(minimum: float, maximum: float) -> float:
    return minimum * (maximum / minimum) ** random.random()


def resize_image(image: np.ndarray, width: int, height: int) -> np.ndarray:
    return np.asarray(Image.fromarray(image.astype(np.float32)).resize((width, height)))


def vary_pen(patch: np.ndarray) -> np.ndarray:
    """Thickens or thins the strokes, or gives them the grain of pencil."""
    peak = max(patch.max(), 0.05)
    choice = random.random()
    if choice < 0.25:
        return ndimage.maximum_filter(patch, random.randint(2, 3))
    if choice < 0.4:
        return peak * (patch / peak) ** random.uniform(1.1, 1.6)
    if choice < 0.5:
        height, width = patch.shape
        grain = np.random.uniform(0.3, 1.1, (height // 4, width // 4 + 1))
        return patch * resize_image(grain, width, height)
    return patch


def warp_patch(patch: np.ndarray, strength: float) -> np.ndarray:
    """Applies a random affine and elastic warp. `strength` scales the vertical shift and zoom."""
    zoom_y = pick_log_uniform(0.72, 1.28) ** strength
    zoom_x = max(0.56, zoom_y * pick_log_uniform(0.65, 1.2))
    width = FRAME_WIDTH * round(patch.shape[1] * zoom_x / INPUT_SCALE / FRAME_WIDTH + 0.5)
    y, x = np.mgrid[:INPUT_HEIGHT, :width].astype(np.float32)
    y -= INPUT_ROW_TOP + INPUT_ROW_HEIGHT / 2 + strength * random.gauss(-1.2, 2.2)
    x -= width / 2

    grid_shape = (INPUT_HEIGHT // ELASTIC_GRID_SPACING, width // ELASTIC_GRID_SPACING + 1)
    amplitude = zoom_x * random.uniform(0.1, 1.3)
    for axis in (x, y):
        axis += resize_image(np.random.normal(0, amplitude, grid_shape), width, INPUT_HEIGHT)

    slant, tilt = random.gauss(0.04, 0.2), strength * random.gauss(0, 0.04)
    source_y = (ROW_TOP + ROW_BOTTOM) / 2 + (y + tilt * x) * INPUT_SCALE / zoom_y
    source_x = patch.shape[1] / 2 + (x + slant * y) * INPUT_SCALE / zoom_x
    antialiased = ndimage.uniform_filter(patch, round(INPUT_SCALE / zoom_y))
    return ndimage.map_coordinates(antialiased, [source_y, source_x], order=1)


def draw_ruling(image: np.ndarray) -> np.ndarray:
    """Adds solid or dotted lines above and below the row, and sometimes a vertical line."""
    y, x = np.ogrid[:INPUT_HEIGHT, : image.shape[1]]
    thickness = random.uniform(0.5, 1.1)
    half_height = INPUT_ROW_HEIGHT / 2 * random.choice([1, 1, random.uniform(0.85, 1.5)])
    center = INPUT_ROW_TOP + INPUT_ROW_HEIGHT / 2 + random.gauss(-0.5, 1.2)
    ruling = np.exp(-(((abs(y - center) - half_height) / thickness) ** 2))
    if random.random() < 0.12:
        ruling = ruling * (x % random.randint(3, 6) > 1)
    if random.random() < 0.4:
        rule_x = random.uniform(-8, 8) % image.shape[1]
        ruling = np.maximum(ruling, np.exp(-(((x - rule_x) / thickness) ** 2)))
    return np.maximum(image, ruling * pick_log_uniform(0.04, 1))


def vary_contrast(image: np.ndarray, min_contrast: float) -> np.ndarray:
    gain = random.uniform(min_contrast, 1.1) / max(image.max(), 0.05)
    return image * min(gain, 3)


def simulate_camera(image: np.ndarray) -> np.ndarray:
    """Lowers the resolution, to as little as 11 pixels a row, and adds noise."""
    height, width = image.shape
    scale = random.uniform(0.4, 0.85) if random.random() < 0.3 else 1
    small = resize_image(image, round(width * scale), round(height * scale))
    noise_level = random.uniform(0, 0.035) * min(image.max(), 0.6)
    noisy = small + np.random.normal(noise_level / 2, noise_level, small.shape)
    return np.clip(resize_image(noisy, width, height), 0, 1)


def augment_ruled_patch(patch: np.ndarray) -> np.ndarray:
    return simulate_camera(vary_contrast(warp_patch(patch, strength=0.45), min_contrast=0.55))


def augment_unruled_patch(patch: np.ndarray) -> np.ndarray:
    handwriting = vary_contrast(warp_patch(vary_pen(patch), strength=1), min_contrast=0.2)
    margins = FRAME_WIDTH * np.random.choice(MARGIN_FRAME_COUNTS, size=2)
    return simulate_camera(draw_ruling(np.pad(handwriting, ((0, 0), margins))))
