title: Managing people and operations
category: business
order: 3
summary: Hire, train and lead a small team, and keep work, stock and quality running smoothly.
icon: people-outline
cover: olive
keywords: [management, leadership, staff]
