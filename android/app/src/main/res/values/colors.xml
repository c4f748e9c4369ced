<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="app_background">#F4F3EF</color>
    <color name="app_primary">#14665D</color>
    <color name="logo_background">#14665D</color>
</resources>
