// Ciąg Fibonacciego: oblicza wyraz F(n), gdzie F(0) = 0 i F(1) = 1.
// Wejście: liczba n od 0 do 92.
// Wyjście: F(n) z pętli, a niżej z rekurencji ze spamiętywaniem.
program Main;

{$mode objfpc}{$H+}

function Fibonacci(N: Integer): Int64;
var
  Previous, Current, Sum: Int64;
  I: Integer;
begin
  if N = 0 then
    Exit(0);
  Previous := 0;
  Current := 1;
  // Po każdym obrocie zmienne przechowują F(I - 1) oraz F(I).
  for I := 2 to N do
  begin
    Sum := Previous + Current;
    Previous := Current;
    Current := Sum;
  end;
  Result := Current;
end;

// Tablica Memo ma co najmniej N + 1 pól. Zero oznacza brak wyniku.
function FibonacciMemoized(N: Integer; var Memo: array of Int64): Int64;
begin
  if N < 2 then
    Exit(N);
  if Memo[N] = 0 then
    Memo[N] := FibonacciMemoized(N - 1, Memo) + FibonacciMemoized(N - 2, Memo);
  Result := Memo[N];
end;

var
  N: Integer;
  Memo: array of Int64;
begin
  Read(N);
  SetLength(Memo, N + 1);
  WriteLn(Fibonacci(N));
  WriteLn(FibonacciMemoized(N, Memo));
end.
