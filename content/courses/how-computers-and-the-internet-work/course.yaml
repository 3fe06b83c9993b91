title: How computers and the internet work
category: cs
order: 1
summary: Understand what happens inside your phone and online, and use it to save data and stay safe.
icon: hardware-chip-outline
cover: slate
keywords: [computing, technology]
