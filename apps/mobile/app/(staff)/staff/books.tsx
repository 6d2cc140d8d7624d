export { BooksScreen as default } from '@/components/books/books-screen';
