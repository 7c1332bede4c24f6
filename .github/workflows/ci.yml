name: CI

on:
  push:
    branches: [main]
  pull_request:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

env:
  EXPO_NO_TELEMETRY: 1

jobs:
  checks:
    runs-on: ubuntu-latest
    # .ci/run installs Debian's Chromium package. Ubuntu offers only a snap.
    container:
      image: node:20-bookworm
      options: --ipc=host
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - run: .ci/run

  ios:
    runs-on: macos-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - run: npm ci
      - run: npx expo prebuild --platform ios
      - name: Compile the app, the widgets and the watch app without signing
        run: >
          xcodebuild build -quiet
          -workspace ios/Sundeck.xcworkspace
          -scheme Sundeck
          -configuration Release
          -destination generic/platform=iOS
          CODE_SIGNING_ALLOWED=NO

  android:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v5
      - run: npm ci
      - run: npx expo prebuild --platform android
      - name: Compile the app without a release key
        working-directory: android
        run: ./gradlew assembleRelease -PreactNativeArchitectures=arm64-v8a

  wear-os:
    runs-on: ubuntu-latest
    timeout-minutes: 30
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v5
        with:
          gradle-version: 8.14.3
      - name: Compile the watch app without signing
        working-directory: wear
        run: gradle assembleRelease
