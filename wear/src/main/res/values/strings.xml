<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="app_name">Sundeck</string>
  <string name="done">Done</string>
  <string name="skip">Skip</string>
  <string name="counts">%1$d of %2$d</string>
  <string name="counts_label">%1$d of %2$d done</string>
  <string name="ring_hint">Done when your ring closes</string>
  <string name="waiting_word">Waiting</string>
  <string name="waiting_title">Open Sundeck on your phone</string>
  <string name="command_failed">That didn’t save. Try again.</string>
</resources>
