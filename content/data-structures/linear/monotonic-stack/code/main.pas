// Stos monotoniczny: najbliższy wyższy słupek i największy prostokąt.
// Wejście: n, a potem n nieujemnych wysokości słupków.
// Wyjście: indeksy najbliższych wyższych po prawej (lub -1), potem pole.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TIndexes = array of Integer;

function FindNextGreater(const Values: array of Int64): TIndexes;
var
  // Indeksy bez odpowiedzi; ich wartości nie rosną w stronę szczytu.
  Stack: TIndexes = nil;
  Size: Integer = 0;
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Values));
  SetLength(Stack, Length(Values));
  for I := 0 to High(Values) do
  begin
    while (Size > 0) and (Values[Stack[Size - 1]] < Values[I]) do
    begin
      Dec(Size);
      Result[Stack[Size]] := I;
    end;
    Result[I] := -1;
    Stack[Size] := I;
    Inc(Size);
  end;
end;

function FindLargestArea(const Heights: array of Int64): Int64;
var
  Stack: TIndexes = nil;
  Size: Integer = 0;
  Left, Right, Top: Integer;
  Height: Int64;
begin
  Result := 0;
  SetLength(Stack, Length(Heights) + 1);
  for Right := 0 to Length(Heights) do
  begin
    // Wartownik o wysokości 0 rozlicza słupki pozostałe na stosie.
    if Right < Length(Heights) then
      Height := Heights[Right]
    else
      Height := 0;
    while (Size > 0) and (Heights[Stack[Size - 1]] > Height) do
    begin
      Dec(Size);
      Top := Stack[Size];
      // Prostokąt sięga w lewo do słupka odsłoniętego na szczycie.
      if Size > 0 then
        Left := Stack[Size - 1]
      else
        Left := -1;
      Result := Max(Result, Heights[Top] * (Right - Left - 1));
    end;
    Stack[Size] := Right;
    Inc(Size);
  end;
end;

var
  Heights: array of Int64 = nil;
  NextGreater: TIndexes;
  N, I: Integer;
begin
  Read(N);
  SetLength(Heights, N);
  for I := 0 to N - 1 do
    Read(Heights[I]);
  NextGreater := FindNextGreater(Heights);
  for I := 0 to N - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(NextGreater[I]);
  end;
  WriteLn;
  WriteLn(FindLargestArea(Heights));
end.
