title: Study and exam skills
category: other
order: 2
summary: Learn more in the hours you have, remember it for longer and show it in the exam room.
icon: school-outline
cover: indigo
keywords: [studying, learning]
