<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="24"
  android:viewportHeight="24">
  <path
    android:pathData="M11,6 l-6,6 l6,6 M18,6 l-6,6 l6,6"
    android:strokeColor="#000000"
    android:strokeLineCap="round"
    android:strokeLineJoin="round"
    android:strokeWidth="1.9" />
</vector>
