// Wyszukiwanie wykładnicze: podwaja skoki, a potem połowi ostatni z nich.
// Wejście: n i q, potem n liczb w kolejności niemalejącej i q kluczy.
// Wyjście: dla każdego klucza jego pierwszy indeks albo -1.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

// Zwraca pierwszy indeks z [Left, Right) o wartości >= Key albo Right.
function FindLowerBound(const Values: array of Integer;
  Left, Right, Key: Integer): Integer;
var
  Middle: Integer;
begin
  while Left < Right do
  begin
    Middle := Left + (Right - Left) div 2;
    if Values[Middle] < Key then
      Left := Middle + 1
    else
      Right := Middle;
  end;
  Result := Left;
end;

function ExponentialSearch(const Values: array of Integer;
  Key: Integer): Integer;
var
  Count, Left, Right: Integer;
begin
  Count := Length(Values);
  Left := 0;
  Right := 0;
  // Sprawdzamy indeksy 0, 1, 3, 7, ... Elementy przed Left są za małe.
  while (Right < Count) and (Values[Right] < Key) do
  begin
    Left := Right + 1;
    Right := 2 * Right + 1;
  end;
  // Ostatni skok mógł wyjść poza tablicę.
  Result := FindLowerBound(Values, Left, Min(Right, Count), Key);
  if (Result = Count) or (Values[Result] <> Key) then
    Result := -1;
end;

var
  Values: array of Integer;
  Count, QueryCount, Key, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  for I := 1 to QueryCount do
  begin
    Read(Key);
    WriteLn(ExponentialSearch(Values, Key));
  end;
end.
