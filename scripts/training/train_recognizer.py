"""Trains the recognizer with CTC loss and exports it as ONNX. See docs/scanning.md."""

import argparse
import random
from collections.abc import Iterator
from pathlib import Path

import numpy as np
import torch
from augmentation import FRAME_WIDTH, INPUT_HEIGHT, augment_ruled_patch, augment_unruled_patch
from glyphs import collect_glyphs, compose_text, generate_move_text
from muon import Muon
from network import ALPHABET, Recognizer
from sheets import Sheet, load_sheets
from torch.nn.functional import ctc_loss
from torch.nn.utils import clip_grad_norm_
from torch.nn.utils.rnn import pad_sequence
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn
from torch.utils.data import DataLoader, IterableDataset

Sample = tuple[np.ndarray, str]

# A batch is one long row of samples side by side, as cells are on a sheet.
BATCH_WIDTH = 2048
PEAK_LEARNING_RATE = 3e-3
WEIGHT_DECAY = 0.1
WARMUP_STEP_COUNT = 300
DECAY_FRACTION = 0.7
CHECKPOINT_INTERVAL = 500
SAMPLE_WEIGHTS = {
    "in_context": 12,
    "original": 17,
    "without_rules": 28,
    "recombined": 34,
    "upside_down": 2,
    "background": 7,
}


class BatchGenerator(IterableDataset):
    def __init__(self, sheets: list[Sheet]) -> None:
        self.cells = [cell for sheet in sheets for cell in sheet.cells]
        self.backgrounds = [patch for sheet in sheets for patch in sheet.backgrounds]
        self.glyphs = collect_glyphs(self.cells)

    def generate_sample(self) -> Sample:
        cell = random.choice(self.cells)
        (kind,) = random.choices(list(SAMPLE_WEIGHTS), SAMPLE_WEIGHTS.values())
        match kind:
            case "in_context":
                return augment_ruled_patch(cell.in_context), cell.text
            case "original":
                return augment_ruled_patch(cell.original), cell.text
            case "without_rules":
                return augment_unruled_patch(cell.without_rules), cell.text
            case "recombined":
                text = generate_move_text()
                return augment_unruled_patch(compose_text(self.glyphs, text)), text
            # Upside-down text reads as nothing, which reveals the sheet's orientation.
            case "upside_down" if cell.text[0] in "KQRBN":
                return augment_ruled_patch(np.rot90(cell.original, 2)), ""
            case _:
                return augment_ruled_patch(random.choice(self.backgrounds)), ""

    def generate_batch(self) -> list[Sample]:
        samples, width = [], 0
        while width <= BATCH_WIDTH:
            samples.append(self.generate_sample())
            width += samples[-1][0].shape[1]
        return samples[:-1]

    def __iter__(self) -> Iterator[list[Sample]]:
        while True:
            yield self.generate_batch()


def calculate_loss(model: Recognizer, samples: list[Sample]) -> torch.Tensor:
    images, texts = zip(*samples, strict=True)
    row = np.hstack(images)
    row = np.pad(row, ((0, 0), (0, BATCH_WIDTH - row.shape[1])))
    log_probabilities = model(torch.from_numpy(row)[None, None])
    frame_counts = [image.shape[1] // FRAME_WIDTH for image in images]
    frames = pad_sequence(log_probabilities[0, : sum(frame_counts)].split(frame_counts))
    targets = torch.tensor([ALPHABET.index(character) for character in "".join(texts)])
    lengths = [len(text) for text in texts]
    losses = ctc_loss(frames, targets, frame_counts, lengths, reduction="none", zero_infinity=True)
    return losses.mean()


def get_learning_rate(step: int, step_count: int) -> float:
    decay = (1 - step / step_count) / DECAY_FRACTION
    return PEAK_LEARNING_RATE * min(step / WARMUP_STEP_COUNT, 1, decay)


def export_model(model: Recognizer, output_path: Path) -> None:
    torch.onnx.export(
        model.eval(),
        (torch.zeros(1, 1, INPUT_HEIGHT, BATCH_WIDTH),),
        output_path,
        input_names=["ink"],
        output_names=["logProbabilities"],
        dynamic_axes={"ink": {3: "width"}, "logProbabilities": {1: "frames"}},
        dynamo=False,
    )


def train_model(cell_directory: Path, output_path: Path, step_count: int) -> None:
    """Resumes from checkpoint.pt in `cell_directory` when that file exists."""
    generator = BatchGenerator(load_sheets(cell_directory))
    batches = iter(DataLoader(generator, batch_size=None, collate_fn=list, num_workers=1))
    model = Recognizer().to(memory_format=torch.channels_last)
    average = AveragedModel(model, multi_avg_fn=get_ema_multi_avg_fn(0.99), use_buffers=True)
    muon = Muon([weight for weight in model.parameters() if weight.ndim > 2], WEIGHT_DECAY)
    adam = torch.optim.AdamW(
        [weight for weight in model.parameters() if weight.ndim <= 2], fused=True
    )
    parts = {"model": model, "average": average, "muon": muon, "adam": adam}

    checkpoint_path = cell_directory / "checkpoint.pt"
    completed_step_count = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        completed_step_count = checkpoint["step"]
        for name, part in parts.items():
            part.load_state_dict(checkpoint[name])

    losses = []
    for step in range(completed_step_count + 1, step_count + 1):
        loss = calculate_loss(model, next(batches))
        model.zero_grad()
        loss.backward()
        clip_grad_norm_(model.parameters(), max_norm=5)
        for optimizer in (muon, adam):
            optimizer.param_groups[0]["lr"] = get_learning_rate(step, step_count)
            optimizer.step()
        losses.append(loss.item())
        if step % 5 == 0:
            average.update_parameters(model)
        if step % CHECKPOINT_INTERVAL == 0:
            print(f"step {step}: loss {np.mean(losses[-CHECKPOINT_INTERVAL:]):.3f}", flush=True)
            states = {name: part.state_dict() for name, part in parts.items()}
            torch.save(states | {"step": step}, checkpoint_path)
            export_model(average.module, output_path)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("cell_directory", type=Path)
    parser.add_argument("output_path", type=Path)
    parser.add_argument("--step-count", type=int, default=15_500)
    train_model(**vars(parser.parse_args()))
