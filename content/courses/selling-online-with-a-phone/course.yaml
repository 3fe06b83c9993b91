title: Selling online with a phone
category: marketing
order: 2
summary: Photograph, list, sell and deliver your goods, and get paid safely, using only a phone.
icon: phone-portrait-outline
cover: teal
keywords: [ecommerce, e-commerce, social media]
