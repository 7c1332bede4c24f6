<?xml version="1.0" encoding="utf-8"?>
<resources>
  <style name="Theme.Sundeck" parent="@android:style/Theme.DeviceDefault">
    <item name="android:windowBackground">@android:color/black</item>
    <!-- A right swipe completes a card. A screen without a card handles dismissal itself. -->
    <item name="android:windowSwipeToDismiss">false</item>
  </style>
</resources>
