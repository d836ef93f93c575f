"""The handwriting recognizer. It is fully convolutional, so it reads a cell or a whole row."""

import torch
from augmentation import INPUT_HEIGHT
from torch import nn

# Class 0 is the CTC blank. Equals ALPHABET in frames.ts.
ALPHABET = "_abcdefgh12345678KQRBNPOx-+=#"
FEATURE_COUNT = 160


def create_image_block(input_count: int, output_count: int, size=3, stride=1) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(input_count, output_count, size, stride, size // 2, bias=False),
        nn.BatchNorm2d(output_count),
        nn.ReLU(inplace=True),
    )


def create_sequence_block(input_count: int, size: int, dilation: int) -> nn.Module:
    padding = dilation * (size // 2)
    return nn.Sequential(
        nn.Dropout(0.05),
        nn.Conv1d(input_count, FEATURE_COUNT, size, padding=padding, dilation=dilation, bias=False),
        nn.BatchNorm1d(FEATURE_COUNT),
        nn.ReLU(inplace=True),
    )


class Recognizer(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.image_layers = nn.Sequential(
            create_image_block(1, 32, size=5, stride=2),
            create_image_block(32, 32),
            create_image_block(32, 64, stride=2),
            create_image_block(64, 64),
            create_image_block(64, 96, stride=(2, 1)),
            create_image_block(96, 96),
        )
        self.projection = create_sequence_block(96 * INPUT_HEIGHT // 8, size=1, dilation=1)
        self.context_layers = nn.ModuleList(
            create_sequence_block(FEATURE_COUNT, 3, dilation) for dilation in (1, 2, 4)
        )
        self.classifier = nn.Linear(FEATURE_COUNT, len(ALPHABET))

    def forward(self, ink: torch.Tensor) -> torch.Tensor:
        """Maps (batch, 1, height, width) to log-probabilities (batch, frame, class)."""
        # The square root brings faint pencil closer to black ink.
        compressed = torch.sqrt(ink + 0.01) - 0.1
        features = self.projection(self.image_layers(compressed).flatten(1, 2))
        for layer in self.context_layers:
            features = features + layer(features)
        return self.classifier(features.transpose(1, 2)).log_softmax(dim=2)
