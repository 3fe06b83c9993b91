title: Marketing foundations
category: marketing
order: 1
summary: Choose your customers, give them a reason to buy and find out which efforts pay.
icon: megaphone-outline
cover: wine
keywords: [advertising, promotion]
