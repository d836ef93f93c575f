"""Cuts cells into single characters and recombines these into new moves."""

import random
from collections import defaultdict

import numpy as np
from letter_forms import LETTER_FORMS, Part
from scipy import ndimage
from sheets import INK_THRESHOLD_RATIO, PATCH_HEIGHT, ROW_BOTTOM, ROW_HEIGHT, ROW_TOP, Cell

# Each glyph is PATCH_HEIGHT high, at full contrast and scaled to a common text height.
Glyphs = dict[str, list[np.ndarray]]

TEXT_HEIGHT = 38
TEXT_TOP = ROW_TOP + 11
MIN_COMPONENT_AREA = 20
MAX_GLYPH_WIDTH = 1.1 * ROW_HEIGHT
LETTER_FORM_PROBABILITY = 0.55
FILES = "abcdefgh"
RANKS = "12345678"


def mask_own_strokes(patch: np.ndarray) -> np.ndarray:
    """Excludes specks, vertical rules and strokes that belong to the adjacent rows."""
    is_ink = patch > INK_THRESHOLD_RATIO * patch[ROW_TOP:ROW_BOTTOM].max()
    components, _ = ndimage.label(ndimage.binary_dilation(is_ink), np.ones((3, 3)))
    own_labels = [
        label
        for label, (rows, columns) in enumerate(ndimage.find_objects(components), start=1)
        if ROW_TOP < (rows.start + rows.stop) / 2 < ROW_BOTTOM
        and rows.stop - rows.start < 1.4 * ROW_HEIGHT
        and is_ink[rows, columns].sum() >= MIN_COMPONENT_AREA
    ]
    return np.isin(components, own_labels)


def split_cell(cell: Cell) -> list[np.ndarray]:
    """Returns no glyphs unless vertical gaps divide the ink into one run per character."""
    mask = mask_own_strokes(cell.without_rules)
    runs = [run for (run,) in ndimage.find_objects(ndimage.label(mask.any(axis=0))[0])]
    if len(runs) != len(cell.text) or any(run.stop - run.start > MAX_GLYPH_WIDTH for run in runs):
        return []
    extents = np.array([np.flatnonzero(mask[:, run].any(axis=1))[[0, -1]] for run in runs])
    heights = extents[:, 1] - extents[:, 0]
    is_fragment = (heights < 0.3 * heights.max()) & (np.array(list(cell.text)) != "-")
    if is_fragment.any() or heights.max() < TEXT_HEIGHT / 2:
        return []

    top, bottom = extents[len(cell.text.rstrip("+#")) - 1]
    scale = np.clip(TEXT_HEIGHT / (bottom - top), 0.7, 1.4)
    ink = cell.without_rules * mask
    return [
        ndimage.affine_transform(
            ink[:, run] / ink.max(),
            np.eye(2) / scale,
            offset=(bottom - (TEXT_TOP + TEXT_HEIGHT) / scale, 0),
            output_shape=(PATCH_HEIGHT, round((run.stop - run.start) * scale)),
            order=1,
        )
        for run in runs
    ]


def collect_glyphs(cells: list[Cell]) -> Glyphs:
    glyphs = defaultdict(list)
    for cell in cells:
        for character, glyph in zip(cell.text, split_cell(cell), strict=False):
            if glyph.max() > 2 * INK_THRESHOLD_RATIO:
                glyphs[character].append(glyph)
    glyphs["|"] = [glyph for glyph in glyphs["1"] if glyph.shape[1] < TEXT_HEIGHT / 3]
    return glyphs


def draw_part(glyphs: Glyphs, part: Part) -> np.ndarray:
    glyph = random.choice(glyphs[part.character])
    first_row, last_row = np.flatnonzero(glyph.max(axis=1) > INK_THRESHOLD_RATIO)[[0, -1]]
    origin = np.array([TEXT_TOP, TEXT_HEIGHT / 2])
    start, end = (
        origin + TEXT_HEIGHT * np.random.normal((y, x), 0.03) for x, y in (part.top, part.bottom)
    )
    axis = end - start
    width_scale = 1 if part.width is None else part.width * TEXT_HEIGHT / glyph.shape[1]
    normal = width_scale * np.array([-axis[1], axis[0]]) / np.linalg.norm(axis)
    matrix = np.linalg.inv(np.column_stack([axis / max(1, last_row - first_row - 2), normal]))
    offset = np.array([first_row + 1, glyph.shape[1] / 2]) - matrix @ start
    return ndimage.affine_transform(glyph, matrix, offset, (PATCH_HEIGHT, 2 * TEXT_HEIGHT), order=1)


def overlay_parts(glyphs: Glyphs, parts: list[Part]) -> np.ndarray:
    glyph = np.maximum.reduce([draw_part(glyphs, part) for part in parts])
    columns = np.flatnonzero(glyph.max(axis=0) >= INK_THRESHOLD_RATIO * glyph.max())
    return glyph[:, max(0, columns[0] - 1) : columns[-1] + 2]


def pick_glyph(glyphs: Glyphs, character: str) -> np.ndarray:
    prefers_letter_form = not glyphs[character] or random.random() < LETTER_FORM_PROBABILITY
    if character in LETTER_FORMS and prefers_letter_form:
        return overlay_parts(glyphs, random.choice(LETTER_FORMS[character]))
    return random.choice(glyphs[character])


def draw_scribble(glyphs: Glyphs) -> np.ndarray:
    """Overlays several characters, which resembles a crossed-out one."""
    width = random.uniform(0.6, 1.6)
    characters = random.choices("NBKRx8ea", k=random.randint(5, 9))
    return overlay_parts(glyphs, [Part(c, (0.5, 0.1), (0.5, 1), width) for c in characters])


def generate_move_text() -> str:
    """Draws squares uniformly, so that the recognizer cannot rely on common moves."""
    piece = random.choice("KQRBN")
    origin = random.choice("RN") + random.choice(3 * FILES + RANKS)
    prefixes = ["", random.choice(FILES) + "x", piece, piece + "x", origin, origin + "x"]
    (prefix,) = random.choices(prefixes, weights=[20, 12, 36, 20, 10, 2])
    (suffix,) = random.choices(["", "+", "=Q"], weights=[88, 11, 1])
    move = prefix + random.choice(FILES) + random.choice(RANKS) + suffix
    fixed_text = random.choice(["O-O", "O-O-O", "1-O", "O-1"])
    number = random.choice("1112223456") + random.choice(RANKS + "O")
    file_index = random.randrange(len(FILES) - 1)
    short_capture = random.choice(["", "x"]).join(random.sample(FILES[file_index:][:2], k=2))
    (text,) = random.choices([move, fixed_text, number, short_capture], weights=[82, 4, 10, 4])
    return text


def compose_text(glyphs: Glyphs, text: str) -> np.ndarray:
    images = [pick_glyph(glyphs, character) for character in text]
    if random.random() < 0.08:
        images.insert(random.choice([0, 0, 0, 1, len(images)]), draw_scribble(glyphs))
    spacing = random.triangular(-3, 18, 1)
    patch = np.zeros((PATCH_HEIGHT, 3 * ROW_HEIGHT * len(images)), np.float32)
    left = random.randint(8, 22)
    for image in images:
        target = patch[:, left : left + image.shape[1]]
        np.maximum(target, np.roll(image, round(random.gauss(0, 2)), axis=0), out=target)
        left += max(4, image.shape[1] + round(random.gauss(spacing, 2)))
    return patch[:, : left + random.randint(8, 18)]
