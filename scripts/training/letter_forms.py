"""Continental European letter forms, which the American training sheets lack.

Each form is assembled from training glyphs. Coordinates are (x, y) in text heights, y downwards.
"""

from itertools import pairwise
from typing import NamedTuple

Point = tuple[float, float]


class Part(NamedTuple):
    """A glyph with its top and bottom moved to the given points. A negative width mirrors it."""

    character: str
    top: Point
    bottom: Point
    width: float | None = None


def join_points(*points: Point) -> list[Part]:
    """Connects the points with "|", the training glyphs of "1" that are a single stroke."""
    return [Part("|", start, end) for start, end in pairwise(points)]


MIRRORED_C = Part("c", (0.2, 0.4), (0.2, 1), -0.42)
ASCENDER_LOOP = Part("e", (0.25, -0.05), (0.18, 1), 0.4)

LETTER_FORMS: dict[str, list[list[Part]]] = {
    "1": [
        join_points((0.1, 0.35), (0.4, 0), (0.4, 1)),
        join_points((0, 0.6), (0.45, 0), (0.42, 1)),
        join_points((0, 0.9), (0.4, 0), (0.55, 1)),
    ],
    "4": [
        join_points((0.3, 0), (0, 0.7), (0.65, 0.7)) + join_points((0.45, 0.45), (0.4, 1.05)),
        join_points((0.15, 0), (0, 0.8), (0.45, 0.75)) + join_points((0.45, 0.55), (0.42, 1.05)),
        join_points((0.7, 0.7), (0, 0.7), (0.5, 0), (0.48, 1.05)),
        [Part("c", (0.3, 0), (0.22, 0.8), 0.5), *join_points((0.45, 0.5), (0.38, 1.1))],
    ],
    "7": [[Part("7", (0.35, 0), (0.35, 1), 0.65), *join_points((0.15, 0.55), (0.8, 0.52))]],
    "=": [join_points((0, 0.4), (0.5, 0.4)) + join_points((0, 0.7), (0.5, 0.7))],
    "N": [join_points((-0.1, 0.95), (0.1, 0.95), (0.4, 0), (0.55, 1), (0.9, -0.05))],
    "b": [
        [ASCENDER_LOOP, Part("c", (0.42, 0.55), (0.38, 1), -0.35)],
        [Part("b", (0.3, 0), (0.3, 1), 0.6), Part("O", (0.22, 0), (0.15, 0.55), 0.25)],
    ],
    "f": [
        [Part("8", (0.35, -0.05), (0.15, 1.4), 0.35), *join_points((0.2, 0.75), (0.6, 0.68))],
        [Part("e", (0.35, -0.05), (0.3, 0.75), 0.45), *join_points((0.18, 0.4), (0.1, 1.4))],
        [Part("f", (0.35, -0.05), (0.3, 1.1), 0.55), Part("O", (0.2, 0.8), (0.08, 1.4), 0.25)],
    ],
    "h": [[Part("h", (0.3, 0), (0.3, 1), 0.6), Part("O", (0.25, 0), (0.15, 0.55), 0.25)]],
    "x": [
        [MIRRORED_C, Part("c", (0.6, 0.4), (0.6, 1), 0.45)],
        [MIRRORED_C, Part("e", (0.6, 0.4), (0.6, 1), 0.45)],
        [Part("O", (0.2, 0.45), (0.2, 1), 0.4), Part("c", (0.58, 0.4), (0.58, 1), 0.45)],
    ],
}
