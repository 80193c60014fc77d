# Algorytm Manachera: wszystkie palindromy w tekście w czasie liniowym.
# Wejście: jeden wiersz znaków ASCII.
# Wyjście: najdłuższy palindrom, a pod nim liczba wystąpień palindromów.

# Zwraca długości najdłuższych palindromów dla 2n + 1 środków.
def compute_manacher_radii(text)
  t = ['', *text.chars, ''].join('#').bytes
  radii = []
  # Środek i ostatni indeks palindromu, który sięga najdalej w prawo.
  center = boundary = 0
  t.each_index do |i|
    # Odbiciu można ufać tylko do granicy.
    k = i < boundary ? [radii[(2 * center) - i], boundary - i].min : 0
    max_radius = [i, t.size - 1 - i].min
    k += 1 while k < max_radius && t[i - k - 1] == t[i + k + 1]
    radii << k
    if i + k > boundary
      center = i
      boundary = i + k
    end
  end
  radii
end

def find_longest_palindrome(text, radii)
  length = radii.max
  start = (radii.index(length) - length) / 2
  text[start, length]
end

def count_palindromes(radii)
  radii.sum { |radius| (radius + 1) / 2 }
end

def main
  text = $stdin.gets.to_s.chomp
  radii = compute_manacher_radii(text)
  puts find_longest_palindrome(text, radii)
  puts count_palindromes(radii)
end

main if __FILE__ == $PROGRAM_NAME
