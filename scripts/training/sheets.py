"""Loads the output of exportCells.ts as patches of ink (0 is paper, 1 is black)."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from PIL import Image
from scipy import ndimage

ROW_HEIGHT = 56  # Equals ROW_HEIGHT in flattenTable.ts.
# A patch is one row with context above and below, so that augmentation can shift and shrink it.
ROW_TOP = 32
ROW_BOTTOM = ROW_TOP + ROW_HEIGHT
PATCH_HEIGHT = ROW_BOTTOM + 40
PATCH_MARGIN = 36
RULE_CLEARANCE = 7
MIN_RULE_LENGTH = 75
INK_THRESHOLD_RATIO = 0.3


@dataclass
class Cell:
    text: str
    original: np.ndarray
    without_rules: np.ndarray


@dataclass
class Sheet:
    cells: list[Cell]
    # Move numbers, headings and empty cells: the recognizer must read nothing in them.
    backgrounds: list[np.ndarray]


def erase_rules(table: np.ndarray) -> np.ndarray:
    """Erases horizontal ruling lines, except where a stroke crosses them."""
    thickened = ndimage.maximum_filter1d(table, 3, axis=0)
    rules = ndimage.grey_opening(thickened, size=(1, MIN_RULE_LENGTH))
    remainder = np.clip(table - 1.3 * rules, 0, 1)
    crossings = ndimage.grey_closing(remainder, size=(RULE_CLEARANCE + 2, 1))
    return np.minimum(table, crossings)


def find_ink_span(patch: np.ndarray) -> tuple[int, int]:
    interior = patch[ROW_TOP + RULE_CLEARANCE : ROW_BOTTOM, RULE_CLEARANCE:-RULE_CLEARANCE]
    profile = ndimage.uniform_filter(interior, 3).max(axis=0)
    profile -= np.quantile(profile, 0.1)
    columns = np.flatnonzero(profile >= INK_THRESHOLD_RATIO * profile.max())
    return columns[0] + RULE_CLEARANCE, columns[-1] + RULE_CLEARANCE


def crop_patch(table: np.ndarray, row: int, left: int, right: int) -> np.ndarray:
    return table[row * ROW_HEIGHT : row * ROW_HEIGHT + PATCH_HEIGHT, max(0, left) : right].copy()


def load_sheet(label_path: Path) -> Sheet:
    pixels = np.asarray(Image.open(label_path.with_suffix(".png")).convert("L"), np.float32) / 255
    table = np.pad(pixels, ((ROW_TOP, PATCH_HEIGHT - ROW_BOTTOM), (0, 0)))
    handwriting = erase_rules(table)
    labels = [label for label in json.loads(label_path.read_text()) if label["text"]]

    sheet = Sheet([], [])
    for label in labels:
        row, left, right = label["row"], label["left"], label["right"]
        start, end = find_ink_span(crop_patch(handwriting, row, left, right))
        span = (
            left + max(start - PATCH_MARGIN, -2 * RULE_CLEARANCE),
            min(left + end + PATCH_MARGIN, right + 2 * RULE_CLEARANCE),
        )
        sheet.cells.append(
            Cell(label["text"], crop_patch(table, row, *span), crop_patch(handwriting, row, *span))
        )

    last_row = len(pixels) // ROW_HEIGHT - 1
    for left in sorted({label["left"] for label in labels})[::2]:
        for row in range(last_row):
            sheet.backgrounds.append(crop_patch(table, row, left - ROW_HEIGHT - 6, left - 4))
    for row in (0, last_row) if labels[0]["row"] > 0 else (last_row,):
        for left in range(0, table.shape[1] - 3 * ROW_HEIGHT, 2 * ROW_HEIGHT):
            sheet.backgrounds.append(crop_patch(table, row, left, left + 2 * ROW_HEIGHT))
    return sheet


def load_sheets(directory: Path) -> list[Sheet]:
    return [load_sheet(label_path) for label_path in sorted(directory.glob("*.json"))]
