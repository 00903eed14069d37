# 60 m at 5 km/h.
appId: app.taival
---
- travel:
    points: ["60.16748,24.94775", "60.16802,24.94775"]
    speed: 1.39
