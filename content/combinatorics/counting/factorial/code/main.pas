// Silnia: oblicza iloczyn liczb od 1 do n.
// Wejście: liczba n od 0 do 20.
// Wyjście: n! z wersji iteracyjnej, a niżej z rekurencyjnej.
program Main;

{$mode objfpc}{$H+}

// Typ Int64 mieści silnie do 20! włącznie.
function Factorial(N: Integer): Int64;
var
  I: Integer;
begin
  Result := 1;
  // Po każdym obrocie iloczyn jest równy I!.
  for I := 2 to N do
    Result := Result * I;
end;

function FactorialRecursive(N: Integer): Int64;
begin
  if N = 0 then
    Result := 1
  else
    Result := N * FactorialRecursive(N - 1);
end;

var
  N: Integer;
begin
  Read(N);
  WriteLn(Factorial(N));
  WriteLn(FactorialRecursive(N));
end.
