// Rekurencja: sumuje tablicę, skracając ją o element lub dzieląc na połowy.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: suma z pierwszej metody, a pod nią suma z drugiej.
program Main;

{$mode objfpc}{$H+}

// Sumuje Count pierwszych elementów. Zajmuje Count + 1 ramek stosu.
function SumPrefix(const Values: array of Integer; Count: Integer): Int64;
begin
  if Count = 0 then
    Result := 0
  else
    Result := SumPrefix(Values, Count - 1) + Values[Count - 1];
end;

// Sumuje fragment [Left, Right). Głębokość rekurencji jest logarytmiczna.
function SumRange(const Values: array of Integer; Left, Right: Integer): Int64;
var
  Middle: Integer;
begin
  if Left = Right then
    Exit(0);
  // Jednego elementu nie da się podzielić na dwa krótsze fragmenty.
  if Right - Left = 1 then
    Exit(Values[Left]);
  Middle := Left + (Right - Left) div 2;
  Result := SumRange(Values, Left, Middle) + SumRange(Values, Middle, Right);
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);
  WriteLn(SumPrefix(Values, Count));
  WriteLn(SumRange(Values, 0, Count));
end.
