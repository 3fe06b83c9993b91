title: Bookkeeping basics
category: business
order: 2
summary: Keep simple records that show what you earn, what you owe and where your cash goes.
icon: calculator-outline
cover: forest
keywords: [accounting, accountancy]
