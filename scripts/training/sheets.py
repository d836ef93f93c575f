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
BACKGROUND_WIDTH = 3 * ROW_HEIGHT
ROWS_PER_BLOCK = 30
RESULT_ROW_COUNT = 4
RULE_CLEARANCE = 7
MIN_RULE_LENGTH = 75
INK_THRESHOLD_RATIO = 0.3


@dataclass
class Cell:
    text: str
    # The whole cell, with the move number where it has one.
    in_context: np.ndarray
    # These two are cropped to the handwriting.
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
    return table[row * ROW_HEIGHT : row * ROW_HEIGHT + PATCH_HEIGHT, max(0, left) : right]


def crop_cell(table: np.ndarray, handwriting: np.ndarray, label: dict, number_width: int) -> Cell:
    row, left, right = label["row"], label["left"], label["right"]
    start, end = find_ink_span(crop_patch(handwriting, row, left, right))
    text_left = left + max(start - PATCH_MARGIN, -2 * RULE_CLEARANCE)
    text_right = min(left + end + PATCH_MARGIN, right + 2 * RULE_CLEARANCE)
    return Cell(
        text=label["text"],
        in_context=crop_patch(table, row, left - number_width - 2 * RULE_CLEARANCE, right),
        original=crop_patch(table, row, text_left, text_right),
        without_rules=crop_patch(handwriting, row, text_left, text_right).copy(),
    )


def crop_backgrounds(table: np.ndarray, labels: list[dict]) -> list[np.ndarray]:
    """Crops the footer and, where the game ends in the first block, the second block's numbers."""
    first_row = labels[0]["row"]
    footer_row = first_row + ROWS_PER_BLOCK
    lefts = range(0, table.shape[1] - BACKGROUND_WIDTH, BACKGROUND_WIDTH)
    positions = [(footer_row, left) for left in lefts] + [(0, lefts[2])] * first_row
    if len(labels) < 2 * ROWS_PER_BLOCK:
        block_left = labels[1]["right"]
        positions += [(row, block_left - row) for row in range(first_row, footer_row)]
        unused_rows = range(labels[-1]["row"] + RESULT_ROW_COUNT, footer_row)
        positions += [(row, 0) for row in unused_rows]
    return [crop_patch(table, row, left, left + BACKGROUND_WIDTH) for row, left in positions]


def load_sheet(label_path: Path) -> Sheet:
    pixels = np.asarray(Image.open(label_path.with_suffix(".png")).convert("L"), np.float32) / 255
    table = np.pad(pixels, ((ROW_TOP, PATCH_HEIGHT - ROW_BOTTOM), (0, 0)))
    handwriting = erase_rules(table)
    labels = json.loads(label_path.read_text())
    cells = [
        crop_cell(table, handwriting, label, number_width=0 if ply % 2 else ROW_HEIGHT)
        for ply, label in enumerate(labels)
        if label["text"]
    ]
    return Sheet(cells, crop_backgrounds(table, labels))


def load_sheets(directory: Path) -> list[Sheet]:
    return [load_sheet(label_path) for label_path in sorted(directory.glob("*.json"))]
