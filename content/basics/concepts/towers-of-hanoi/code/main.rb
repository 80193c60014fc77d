# Wieże Hanoi: przenosi wieżę ze słupka A na C w najmniejszej liczbie ruchów.
# Wejście: liczba krążków n.
# Wyjście: ruchy (krążek, skąd, dokąd), a na końcu ich liczba.

# Przekazuje kolejne ruchy do bloku i zwraca ich liczbę.
def solve_hanoi(n, source, target, auxiliary, &on_move)
  return 0 if n.zero?

  before = solve_hanoi(n - 1, source, auxiliary, target, &on_move)
  # Mniejsze krążki leżą na słupku pomocniczym, więc ruch jest dozwolony.
  yield n, source, target
  after = solve_hanoi(n - 1, auxiliary, target, source, &on_move)
  before + 1 + after
end

def main
  n = $stdin.read.to_i
  move_count = solve_hanoi(n, 'A', 'C', 'B') do |disk, source, target|
    puts "#{disk} #{source} #{target}"
  end
  puts move_count
end

main if __FILE__ == $PROGRAM_NAME
