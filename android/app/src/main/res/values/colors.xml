<?xml version="1.0" encoding="utf-8"?>
<!-- Written by `npm run artwork`. -->
<resources>
    <color name="app_background">#FAFBFC</color>
    <color name="app_primary">#2563EB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
