#!/bin/sh
# Writes the probe's samples from sample.svg. Needs ffmpeg, ImageMagick, heif-enc, cjxl and exiftool.
set -eu
cd "$(dirname "$0")"
work=$(mktemp -d)
trap 'rm -r "$work"' EXIT

ffmpeg -v error -i sample.svg -pix_fmt rgb24 "$work/rgb.png"
for type in png gif jpg webp; do convert "$work/rgb.png" -strip -quality 90 "sample.$type"; done
for type in psd tga; do convert "$work/rgb.png" -strip -type TrueColor -orient TopLeft -compress RLE "sample.$type"; done
convert "$work/rgb.png" -strip -type Palette -compress RLE bmp3:sample.bmp
convert "$work/rgb.png" -strip -compress Zip sample.tiff
cjxl --quiet -d 0 sample.png sample.jxl

# Stored on their side and in Display P3, so that they show a decoder that fails to turn them or changes their colours.
# heif-enc 1.15 cannot write a rotation, so Perl adds one as the fifth property.
convert "$work/rgb.png" -strip -rotate 270 -quality 100 -sampling-factor 2x2 "$work/turned.jpg"
npx tsx -e "process.stdout.write(require('../metadata/write-profile.ts').profileOf('Display P3'))" > "$work/p3.icc"
exiftool -q "-ICC_Profile<=$work/p3.icc" "$work/turned.jpg"
for type in heic avif; do
  heif-enc -q 70 "$work/turned.jpg" -o "sample.$type"
  perl -0777 -pi -e '
    sub grow { my $at = index($_, $_[0]) + $_[1]; substr($_, $at, 4) = pack "N", $_[2] + unpack "N", substr $_, $at, 4 }
    s/(....ipma.{10})\x04(....)/\0\0\0\x09irot\x03$1\x05$2\x85/s or die;
    grow "ipco", -4, 9; grow "ipma", -4, 1; grow "iprp", -4, 10; grow "meta", -4, 10; grow "iloc", 16, 10;
  ' "sample.$type"
done

# Linear light under a colour filter, from a camera whose primaries are sRGB's.
convert "$work/rgb.png" -strip -fx '((u + 0.099) / 1.099) ^ (1 / 0.45)' \
  -fx 'i % 2 != j % 2 ? u.g : (i % 2 ? u.b : u.r)' -channel R -separate -depth 8 -compress None "$work/sensor.tiff"
exiftool -q -n -IFD0:SubfileType=0 -IFD0:PhotometricInterpretation=32803 -IFD0:CFARepeatPatternDim='2 2' \
  -IFD0:CFAPattern2='0 1 1 2' -DNGVersion='1 4 0 0' -Make=Sample -Model=Sensor -UniqueCameraModel='Sample Sensor' \
  -ColorMatrix1='3.2406 -1.5372 -0.4986 -0.9689 1.8758 0.0415 0.0557 -0.204 1.057' -AsShotNeutral='1 1 1' \
  -CalibrationIlluminant1=21 "$work/sensor.tiff"
cp "$work/sensor.tiff" sample.dng
