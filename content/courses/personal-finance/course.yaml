title: Personal finance
category: other
order: 1
summary: Plan your spending, save for what matters, borrow with care and recognise a money scam.
icon: wallet-outline
cover: olive
keywords: [money]
