#!/bin/sh
# An Xcode build phase: compiles the library, and packs it with the fonts.
set -eu

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cd "$SRCROOT/.."

"$NODE_BINARY" --import tsx tools/compiler/cli.ts

mkdir -p "$resources"
rm -rf "$resources/content"
cp -R build/bundle/content "$resources/content"
cp assets/fonts/*.ttf "$resources"
