"""Trains the network that reads one cell of a scorecard, on cells that it draws itself.

    python train_cell_reader.py MNIST_FOLDER FONT_FOLDER ../models/cell-reader.onnx

Needs pytorch, onnx, numpy, scipy, scikit-image and pillow. ../models/README.md lists the data and fonts.
"""
import argparse
import gzip
import random
import string
from functools import lru_cache
from pathlib import Path

import numpy as np
import torch
from PIL import Image, ImageDraw, ImageFont
from scipy.interpolate import CubicSpline
from scipy.ndimage import gaussian_filter
from skimage.morphology import skeletonize
from torch import nn
from torch.nn import functional

SEED = 18
SIDE = 48  # What the network sees: a cell, and 15% of it again on each side.
CANVAS = 2 * SIDE
BATCH = 96

# The outputs, in the order that src/scorecards/reader/cellNetwork.ts expects.
NUMBER, BLANK, TRIANGLE, MARK, TEXT = range(5)
MINUS, PLUS = 10, 11  # What may lead the last digit, besides nothing (0) and a tens digit (1 to 9).
HEADS = {"kind": 5, "lead": 12, "last": 10, "printed": 2}
ANY = -100  # A label that the loss ignores.

# Pen paths through a 10 by 10 grid: "27" is x 2, y 7, and "|" is a corner or a lift of the pen.
# They add hands that MNIST's American writers lack, such as the flagged 1 and the crossed 7.
PATHS = {
    "0": ["50 21 04 18 49 87 94 81 50", "60 21 05 28 59 86 82 50 31", "40 13 17 49 87 93 61",
          "70 31 15 28 59 86 82 60 42", "31 14 18 49 87 83 50 21 13"],
    "1": ["50 59", "60 49", "23 60|60 69", "15 43 70|70 69", "22 50|50 59|19 99", "14 60|60 59|29 89",
          "06 43 70|70 79", "32 50|50 49|29 59 88", "04 32 60|60 49|09 48 99", "14 42 60|60 55 59"],
    "2": ["12 30 60 82 65 09|09 99", "12 40 71 74 48 19 08 27 58 79 98", "11 80|80 19|19 99",
          "23 12 40 71 73 47 09|09 38 69 98", "21 50 72 46 19|19 58 98", "20 51 54 38 19 07 26 59 98",
          "33 22 40 71 64 38 19 08 27 59 99"],
    "3": ["11 40 71 72 44|44 75 87 68 39 08", "10 80|80 34|34 74 87 59 18", "21 50 81 53 34|34 65 77 49 19",
          "12 30 61 53 34|34 64 86 78 49 28", "20 60 72 34|34 85 87 49 09"],
    "4": ["20 05|05 95|70 79", "60 06|06 96|60 69", "10 13 25 55 84|80 79", "50 16|16 96|63 69",
          "30 14 16 46 95|72 69", "10 14|14 84|80 89", "40 23 06 37 86|73 69", "20 15|15 75|71 75|75 69"],
    "5": ["20 14|14 43 75 87 58 39 08|20 90", "90 20|20 14|14 54 86 68 29 08", "80 40 22 34 65 77 49 18",
          "30 24|24 64 87 59 18|31 90", "21 24|24 55 67 49 09|21 51 90"],
    "6": ["70 32 15 18 49 87 75 45 17", "60 23 16 39 78 86 55 37 39", "50 14 17 49 88 96 65 46 38",
          "81 50 22 06 29 69 86 54 15", "50 23 17 39 68 76 46 07"],
    "7": ["00 90|90 39", "10 80|80 39|25 85", "12 10|10 90|90 55 49", "01 30 51 80|80 49|25 95",
          "11 50 80|80 74 69", "13 11|11 80|80 69|35 95"],
    "8": ["81 50 21 23 55 87 59 18 36 63 81", "50 21 23 54 83 81 50|54 16 18 59 88 86 54",
          "70 30 12 45 77 49 17 44 90", "44 22 40 71 53 26 18 49 77 44"],
    "9": ["81 50 11 13 44 82|80 89", "81 50 11 13 44 82|81 85 78 49 18", "80 40 12 24 63 80|80 59",
          "71 40 12 24 53 71|71 76 59 29 07"],
    "-": ["15 85"],
    "+": ["05 95|52 58"],
    "triangle": ["50 09|09 99|99 50", "40 19|08 98|98 40", "30 09|09 97|97 30"],
    "box": ["00 90|90 99|99 09|09 00", "00 09|00 90|90 99|09 99"],
    "mark": ["00 99|90 09", "05 95", "05 95|52 58", "03 93|06 96", "05 39|39 90", "90 00|00 09|09 99|04 74",
             "19 10|10 70 92 74 15", "09 50|50 99|26 86", "09 00|00 55|55 90|90 99", "00 29|29 53|53 79|79 90"],
}
WORDS = ["OUT", "IN", "TOT", "Out", "In", "Par", "PAR", "HCP", "Net", "Hole", "SI", "Total", "Tee"]
UNREADABLE_FONTS = ("D050000L", "Symbol", "Initials", "Thin", "Z003")

uniform, choice = random.uniform, random.choice
noise = np.random.default_rng(SEED)
GRID_Y, GRID_X = np.mgrid[-1:1:SIDE * 1j, -1:1:SIDE * 1j].astype(np.float32)


def chance(share):
    return random.random() < share


@lru_cache(maxsize=None)
def spline_weights(count):
    return CubicSpline(np.arange(count), np.eye(count), bc_type="natural")(np.linspace(0, count - 1, 60 + 24 * count))


def pen_path(name, shake=0.04):
    """Points along one of the paths for `name`, in a unit square about the origin."""
    offsets = noise.normal(0, shake, (100, 2))
    strokes = []
    for stroke in choice(PATHS[name]).split("|"):
        knots = np.array([int(knot) for knot in stroke.split()])
        strokes.append(spline_weights(len(knots)) @ (np.stack([knots // 10, knots % 10], 1) / 9 - 0.5 + offsets[knots]))
    return np.concatenate(strokes)


def ring():
    turn = uniform(0, 6.3) + np.linspace(0, uniform(5.7, 7.4), 420)
    radius = 0.5 + 0.03 * np.sin(2 * turn + uniform(0, 6.3)) + np.linspace(0, uniform(-0.06, 0.06), 420)
    return np.stack([np.cos(turn), np.sin(turn)], 1) * radius[:, None]


class Hand:
    """Writes numbers as clouds of points, so that one pen can ink MNIST's digits, our paths and rings alike."""

    def __init__(self, folder):
        def read(name, header):
            return np.frombuffer(gzip.decompress((folder / name).read_bytes()), np.uint8, offset=header)

        self.images = read("train-images-idx3-ubyte.gz", 16).reshape(-1, 28, 28)
        labels = read("train-labels-idx1-ubyte.gz", 8)
        self.by_digit = {str(digit): np.flatnonzero(labels == digit).tolist() for digit in range(10)}

    @lru_cache(maxsize=None)
    def centre_line(self, index):
        large = np.asarray(Image.fromarray(self.images[index]).resize((84, 84), Image.BICUBIC))
        points = np.argwhere(skeletonize(large > 0.55 * large.max()))[:, ::-1].astype(np.float32)
        return (points - (points.min(0) + points.max(0)) / 2) / 54

    def character(self, character, from_mnist):
        if from_mnist and character.isdigit():
            points = self.centre_line(choice(self.by_digit[character]))
            points = np.concatenate([points, points + 0.009])
        else:
            points = pen_path(character) * [uniform(0.45, 0.8), 1]
        return points + 0.035 * np.sin(points[:, ::-1] * uniform(2, 7) + noise.uniform(0, 6.3, 2))

    def write(self, text):
        """`text` at a height of about 1, centred on the origin."""
        from_mnist, right, parts = chance(0.55), 0, []
        for character in text:
            points = self.character(character, from_mnist) * uniform(0.88, 1.08) * (0.7 if character in "+-" else 1)
            points = points + [right - points[:, 0].min(), uniform(-0.08, 0.08)]
            right = points[:, 0].max() + uniform(0.03, 0.3)
            parts.append(points)
        points = np.concatenate(parts) @ np.array([[1, uniform(-0.15, 0.12)], [uniform(-0.32, 0.18), 1]])
        return points - (points.min(0) + points.max(0)) / 2


class Press:
    """Sets printed text."""

    def __init__(self, folder):
        files = sorted(file for file in folder.rglob("*.[ot]tf") if not file.is_symlink())
        files = [file for file in files if not any(word in file.name for word in UNREADABLE_FONTS)]
        self.fonts = [ImageFont.truetype(str(file), 44) for file in files]
        self.weights = [1 if "Italic" in file.name or "Oblique" in file.name else 5 for file in files]

    def pick_font(self):
        return random.choices(self.fonts, self.weights)[0]

    @lru_cache(maxsize=None)
    def glyph(self, font, character):
        image = Image.new("L", (max(1, round(font.getlength(character))), 64))
        ImageDraw.Draw(image).text((0, 48), character, 255, font, anchor="ls")
        return np.asarray(image)

    def stamp(self, page, font, text, centre, height, stretch, room, turns=0):
        line = Image.fromarray(np.rot90(np.hstack([self.glyph(font, character) for character in text]), turns))
        line = line.crop(line.getbbox())
        width = max(2, min(room, line.width * height / line.height * stretch))
        line = line.resize((round(width), round(height)), Image.BILINEAR)
        page.paste(255, (round(centre[0] - width / 2), round(centre[1] - height / 2)), line)


def number_labels(text):
    lead = {"": 0, "-": MINUS, "+": PLUS}.get(text[:-1])
    return [NUMBER, int(text[:-1]) if lead is None else lead, int(text[-1])]


def written_number():
    return random.choices(
        [choice("00111223334445556667778899"), str(random.randint(10, 15)), str(random.randint(16, 69)),
         choice(["-1", "-1", "-1", "-2"]), "+" + choice("112234")],
        [72, 9, 12, 4, 3],
    )[0]


def fitted(points, height, stretch, room):
    points = points * [height * stretch, height]
    return points * [min(1, room / (np.ptp(points[:, 0]) + 1)), 1]


def written_score(hand, height, stretch):
    """A number with whatever golfers put round it: rings, boxes, and putts in a corner."""
    text = written_number()
    if chance(0.2):
        height = uniform(26, 50)
        digits = fitted(hand.write(text), height, stretch, 52)
        size = np.maximum(np.ptp(digits, axis=0) * uniform(1.15, 1.5) + 6, noise.uniform(44, 76, 2))
        shape = ring if chance(0.55) else lambda: pen_path("box")
        parts = [digits] + [shape() * (size + 13 * lap) + noise.normal(0, 2.5, 2) for lap in range(1 + chance(0.2))]
    else:
        parts = [fitted(hand.write(text), height, stretch, uniform(62, 84))]
        if height < 52 and len(text) == 1 and chance(0.14):
            corner = [uniform(23, 31), choice([-1, -1, 1]) * uniform(19, 27)]
            parts.append(hand.write(choice("0112223")) * height * uniform(0.32, 0.48) + corner)
    if chance(0.06):
        parts.append(parts[0] * uniform(0.9, 1.1) + noise.normal(0, 1.8, 2))
    return np.concatenate(parts), number_labels(text) + [0]


def written_cell(hand, height, stretch):
    if chance(0.91):
        return written_score(hand, height, stretch)
    if chance(0.3):
        return pen_path("triangle", 0.06) * noise.uniform(28, 66, 2), [TRIANGLE, ANY, ANY, 0]
    if chance(0.3):
        scribble = [spline_weights(9) @ noise.normal(0, height / 4, (9, 2)) for _ in range(random.randint(2, 5))]
        return np.concatenate(scribble), [MARK, ANY, ANY, 0]
    if chance(0.2):
        overwritten = [fitted(hand.write(digit), height, stretch, 70) for digit in random.sample("023456789", 2)]
        return np.concatenate(overwritten), [MARK, ANY, ANY, 0]
    return pen_path("mark") * [height * uniform(0.6, 1), height], [MARK, ANY, ANY, 0]


def inked(clouds):
    """How much of each pixel a pen or pencil covers."""
    page = np.zeros((CANVAS, CANVAS), np.float32)
    points = np.concatenate(clouds).round().astype(int)
    points = points[((points >= 0) & (points < CANVAS)).all(1)]
    page[points[:, 1], points[:, 0]] = 1
    width = uniform(0.7, 1.7) if chance(0.85) else uniform(1.7, 2.5)
    page = halved(np.minimum(1, gaussian_filter(page, width, truncate=2.5) * width * uniform(2.4, 4.2)))
    pressure = 1 - uniform(0, 0.3) * (1 + np.sin(GRID_X * uniform(-7, 7) + GRID_Y * uniform(-7, 7) + uniform(0, 6)))
    if chance(0.6):
        return page * pressure * (1 - uniform(0.1, 0.6) * noise.random(page.shape)) * uniform(0.3, 0.85)
    return page * np.sqrt(pressure) * uniform(0.6, 0.95)


def halved(page):
    return (page[::2, ::2] + page[1::2, ::2] + page[::2, 1::2] + page[1::2, 1::2]) / 4


def printed_text():
    """Text, its quarter turns and its labels. Turned digits are no number, which tells the reader which way is up."""
    if chance(0.7):
        text = str(random.choices([random.randint(0, 9), random.randint(10, 18), random.randint(19, 79)], [6, 3, 1])[0])
        text = choice(["-1", "-2", "+1", "+2", "+3"]) if chance(0.03) else text
        return text, 0, number_labels(text) + [1]
    if chance(0.35):
        turns = random.randint(1, 3)
        text = choice([2, 3, 4, 4, 5, 7, 12, 13, 14, 15, 17]) if turns == 2 else random.randint(2, 18)
        return str(text), turns, [TEXT, ANY, ANY, 1]
    letters = "".join(random.choices(string.ascii_letters, k=random.randint(0, 3))) + choice("ACEFHKMNPRUVWXYaemnrw")
    return random.choices([str(random.randint(100, 620)), choice(WORDS), letters], [6, 1, 2])[0], 0, [TEXT, ANY, ANY, 1]


def ruled_paper(half, is_dark):
    """A cell's paper with its grid lines, and the shaded rows and columns beside it."""
    shade = uniform(0.08, 0.5) if is_dark else uniform(0.55, 1)
    page = np.full((SIDE, SIDE), shade, np.float32)
    rule = uniform(0.7, 1) if chance(0.4 if is_dark else 0.06) else shade * uniform(0.05, 0.95)
    width = uniform(0.6, 1.5)
    for along, across, reach, shaded in ((GRID_X, GRID_Y, half[0], 0.06), (GRID_Y, GRID_X, half[1], 0.2)):
        position = (along + across * random.gauss(0, 0.025)) * SIDE / 2
        is_ruled = chance(0.88)
        for side in (-1, 1):
            beyond = side * position - reach / 2 - random.gauss(0, 1.3)
            if chance(shaded * (3 if is_dark else 1)):
                page += (uniform(0.1, 1) - page) * np.clip(beyond + 0.5, 0, 1)
            if is_ruled:
                page += (rule - page) * np.clip(width - np.abs(beyond), 0, 1)
    return page


def photographed(page):
    page = page * (1 + uniform(-0.1, 0.1) * GRID_X + uniform(-0.1, 0.1) * GRID_Y)
    if chance(0.15):
        edge = GRID_X * uniform(-1, 1) + GRID_Y * uniform(-1, 1) + uniform(-0.6, 0.6)
        page = page * (1 - uniform(0.1, 0.45) * np.clip(edge * uniform(1, 8), 0, 1))
    page = page + noise.normal(0, uniform(0, 0.022), page.shape)
    if chance(0.7):
        page = gaussian_filter(page, uniform(0.3, 0.8) if chance(0.7) else uniform(0.8, 1.35), truncate=2.5)
    return np.clip(page * uniform(130, 255), 0, 255).astype(np.uint8)


def draw_cell(hand, press):
    """One cell among its neighbours, with its label for each head."""
    content = random.choices(["written", "printed", "blank"], [66, 29, 5])[0]
    half = np.array([CANVAS / 2.6] * 2)
    middle = np.array([CANVAS / 2] * 2)
    stretch = np.exp(uniform(-0.45, 0.45))
    height, type_height, font = uniform(30, 76), uniform(20, 54), press.pick_font()
    clouds, type_page, labels = [], Image.new("L", (CANVAS, CANVAS)), [BLANK, ANY, ANY, ANY]

    if content == "written":
        points, labels = written_cell(hand, height, stretch)
        clouds.append(points + middle + np.clip(noise.normal(0, 6.5, 2), -15, 15))
    elif content == "printed":
        text, turns, labels = printed_text()
        if chance(0.35):  # Before the grid is known, print is cropped by its own size, so neighbours come closer.
            half = np.array([uniform(0.3 * min(len(text), 2) + 0.15, 1.4), uniform(0.7, 1.4)]) * type_height
        centre = middle + noise.normal(0, 0.08, 2) * half
        press.stamp(type_page, font, text, centre, type_height, stretch, 1.75 * half[0], turns)
        if len(text) == 1 and half.min() > 35 and chance(0.1):
            clouds.append((ring() if chance(0.5) else pen_path("box", 0)) * uniform(type_height * 1.35, 74) + centre)

    for step in ([-1, 0], [1, 0], [0, -1], [0, 1]):
        centre = middle + 2 * half * step
        if chance(0.7 if content == "printed" else 0.12):
            text = str(random.randint(1, 18 if step[0] or chance(0.4) else 580))
            press.stamp(type_page, font, text, centre, type_height, stretch, 1.75 * half[0])
        elif chance(0.65) and half.min() > 35:
            neighbour = fitted(hand.write(choice(string.digits)), height, stretch, 70)
            clouds.append(neighbour + centre + noise.normal(0, 6, 2))
    if chance(0.12):  # Dots mark the holes where a player gets a stroke.
        corner = middle + [choice([-1, 1]) * uniform(20, 31), choice([-1, -1, 1]) * uniform(22, 31)]
        clouds += [noise.normal(0, 1, (20, 2)) + corner + [8 * dot, 0] for dot in range(random.randint(1, 2))]

    is_dark = content != "written" and chance(0.25)
    page = ruled_paper(half, is_dark)
    if type_page.getbbox():
        slant, tilt = random.gauss(0, 0.07), random.gauss(0, 0.05)
        leaning = (1, slant, -slant * SIDE, tilt, 1, -tilt * SIDE)
        type_page = type_page.transform(type_page.size, Image.AFFINE, leaning, Image.BILINEAR)
        page += ((uniform(0.7, 1) if is_dark else uniform(0, 0.38)) - page) * np.asarray(type_page.reduce(2)) / 255
    if clouds:
        page = page * (1 - inked(clouds))
    return photographed(page), labels


class CellReader(nn.Module):
    def __init__(self):
        super().__init__()

        def layer(inputs, outputs, size=3, stride=1):
            return [nn.Conv2d(inputs, outputs, size, stride, size // 2, bias=False), nn.BatchNorm2d(outputs),
                    nn.ReLU(inplace=True)]

        self.layers = nn.Sequential(
            *layer(1, 16, 5, 2), *layer(16, 32), nn.MaxPool2d(2),
            *layer(32, 48), *layer(48, 48), nn.MaxPool2d(2),
            *layer(48, 96), *layer(96, 96), nn.MaxPool2d(2),
            nn.Flatten(), nn.Linear(96 * 9, 160, bias=False), nn.BatchNorm1d(160), nn.ReLU(),
            nn.Linear(160, sum(HEADS.values())),
        )

    def forward(self, grey):
        """Takes grey levels from 0 to 255. Gives logits in training, and probabilities once exported."""
        centred = grey - grey.mean((2, 3), keepdim=True)
        levelled = centred / ((centred * centred).mean((2, 3), keepdim=True).sqrt() + 3)
        heads = self.layers(levelled).split(list(HEADS.values()), 1)
        return heads if self.training else tuple(head.softmax(1) for head in heads)


def export(network, path):
    torch.onnx.export(
        network.eval(), torch.zeros(1, 1, SIDE, SIDE), path, input_names=["cells"], output_names=list(HEADS),
        dynamic_axes={name: {0: "count"} for name in ["cells", *HEADS]}, opset_version=17, dynamo=False,
    )


def nudged(cells):
    """A small random warp, so that no cell is seen twice alike."""
    warp = torch.eye(2, 3) + 0.04 * torch.randn(len(cells), 2, 3)
    grid = functional.affine_grid(warp, cells.shape, align_corners=False)
    return functional.grid_sample(cells, grid, padding_mode="border", align_corners=False)


def train(hand, press, batch_count, epochs, path):
    @lru_cache(maxsize=None)
    def batch(_index):
        cells, labels = zip(*(draw_cell(hand, press) for _ in range(BATCH)))
        return torch.from_numpy(np.stack(cells))[:, None], torch.tensor(labels)

    network = CellReader().to(memory_format=torch.channels_last)
    optimiser = torch.optim.AdamW(network.parameters(), weight_decay=0.05)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimiser, 4e-3, total_steps=batch_count * epochs, pct_start=0.08)
    for epoch in range(epochs):
        losses = []
        for step, index in enumerate(random.sample(range(batch_count), batch_count), 1):
            cells, labels = batch(index)
            heads = network.train()(nudged(cells.float()) if epoch else cells.float())
            loss = sum(functional.cross_entropy(head, labels[:, column], ignore_index=ANY, label_smoothing=0.01)
                       for column, head in enumerate(heads))
            optimiser.zero_grad()
            loss.backward()
            optimiser.step()
            schedule.step()
            losses.append(loss.item())
            if step % 250 == 0 or step == batch_count:
                print(f"epoch {epoch + 1}, batch {step}: loss {np.mean(losses[-250:]):.3f}", flush=True)
                export(network, path)


def main():
    parser = argparse.ArgumentParser(description=__doc__, formatter_class=argparse.RawDescriptionHelpFormatter)
    parser.add_argument("mnist", type=Path, help="folder of MNIST's gzipped IDX files")
    parser.add_argument("fonts", type=Path, help="folder searched for .ttf and .otf files")
    parser.add_argument("model", help="the ONNX file to write")
    parser.add_argument("--batches", type=int, default=1800, help=f"batches of {BATCH} cells to draw")
    parser.add_argument("--epochs", type=int, default=4)
    options = parser.parse_args()
    random.seed(SEED)
    torch.manual_seed(SEED)
    torch.set_num_threads(1)
    train(Hand(options.mnist), Press(options.fonts), options.batches, options.epochs, options.model)


if __name__ == "__main__":
    main()
