# Palindromy: sprawdza, czy litery i cyfry tekstu czyta się wspak tak samo.
# Wejście: q, a potem q wierszy tekstu w UTF-8.
# Wyjście: TAK albo NIE dla każdego wiersza.

def palindrome?(characters)
  left = 0
  right = characters.size - 1
  # Znaki poza przedziałem od left do right tworzą zgodne pary.
  while left < right
    return false if characters[left] != characters[right]

    left += 1
    right -= 1
  end
  true
end

# Zwraca cyfry oraz litery zamienione na małe. Wynik jest tablicą, bo
# w napisie z polskimi literami dostęp przez indeks zajmuje czas liniowy.
def normalize_text(text)
  text.downcase.scan(/[[:alnum:]]/)
end

def main
  $stdin.set_encoding(Encoding::UTF_8)
  query_count = $stdin.gets.to_i
  query_count.times do
    characters = normalize_text($stdin.gets.to_s)
    puts palindrome?(characters) ? 'TAK' : 'NIE'
  end
end

main if __FILE__ == $PROGRAM_NAME
