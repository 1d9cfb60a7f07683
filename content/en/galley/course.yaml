kind: position
position: galley
title:
  text: Galley
  tr: Mutfak
description:
  tr: Hazırlıktan hijyen denetimine kadar
  en: From prep to the health inspection
image: fluent-emoji-flat:cooking
order: 6
lessons:
  - galley-team
  - uniform-and-hand-washing
  - pots-and-pans
  - borrowing-tools
  - knife-cuts
  - following-instructions
  - recipes-and-measures
  - on-the-stove
  - oven-and-grill
  - tasting-and-seasoning
  - calls-at-the-pass
  - safe-temperatures
  - labels-and-storage
  - allergens
  - cleaning-and-sanitizing
  - injuries-and-illness
  - checking-a-delivery
  - a-dish-comes-back
  - health-inspection
  - leading-a-briefing
  - cooling-food-safely
  - a-pan-on-fire
