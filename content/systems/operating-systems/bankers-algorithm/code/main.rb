# Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
# Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
# Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.

class Banker
  Process = Struct.new(:allocation, :need)

  def initialize(available, processes)
    @available = available
    @processes = processes
  end

  # Zwraca nil w stanie niebezpiecznym.
  def find_safe_sequence
    work = @available
    pending = @processes.each_index.to_a
    sequence = []
    until pending.empty?
      id = pending.find { |i| within?(@processes[i].need, work) }
      return nil if id.nil?

      # Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
      work = work.zip(@processes[id].allocation).map(&:sum)
      sequence << pending.delete(id)
    end
    sequence
  end

  def request_resources(id, amounts)
    process = @processes[id]
    return :over_limit unless within?(amounts, process.need)
    return :unavailable unless within?(amounts, @available)

    move_resources(process, amounts, 1)
    return :granted if find_safe_sequence

    move_resources(process, amounts, -1)
    :unsafe
  end

  private

  def within?(amounts, limits)
    amounts.zip(limits).all? { |amount, limit| amount <= limit }
  end

  # Znak 1 przydziela zasoby, a -1 cofa przydział.
  def move_resources(process, amounts, sign)
    amounts.each_with_index do |amount, j|
      @available[j] -= sign * amount
      process.need[j] -= sign * amount
      process.allocation[j] += sign * amount
    end
  end
end

LABELS = {
  granted: "TAK",
  unsafe: "NIE",
  unavailable: "BRAK",
  over_limit: "LIMIT"
}.freeze

def read_numbers
  gets.split.map(&:to_i)
end

def read_process(m)
  allocation, maximum = read_numbers.each_slice(m).to_a
  need = maximum.zip(allocation).map { |limit, amount| limit - amount }
  Banker::Process.new(allocation, need)
end

def main
  n, m, request_count = read_numbers
  available = read_numbers
  banker = Banker.new(available, Array.new(n) { read_process(m) })
  puts banker.find_safe_sequence&.join(" ") || "BRAK"
  request_count.times do
    id, *amounts = read_numbers
    puts LABELS[banker.request_resources(id, amounts)]
  end
end

main if __FILE__ == $PROGRAM_NAME
