// Trójkąt i dywan Sierpińskiego: maluje fraktal na kwadratowej planszy.
// Wejście: litera T (trójkąt) albo D (dywan) i stopień n.
// Wyjście: plansza, na której # to kratka zamalowana, a kropka to pusta.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  CellSymbols: array[Boolean] of Char = ('.', '#');

type
  TBoard = array of array of Boolean;

// Bok musi być potęgą dwójki. Prawa górna ćwiartka zostaje pusta.
procedure FillTriangle(var Board: TBoard; Row, Column, Size: Integer);
var
  Half: Integer;
begin
  if Size = 1 then
    Board[Row, Column] := True
  else
  begin
    Half := Size div 2;
    FillTriangle(Board, Row, Column, Half);
    FillTriangle(Board, Row + Half, Column, Half);
    FillTriangle(Board, Row + Half, Column + Half, Half);
  end;
end;

// Bok musi być potęgą trójki. Środkowy z dziewięciu kwadratów zostaje pusty.
procedure FillCarpet(var Board: TBoard; Row, Column, Size: Integer);
var
  Third, I, J: Integer;
begin
  if Size = 1 then
    Board[Row, Column] := True
  else
  begin
    Third := Size div 3;
    for I := 0 to 2 do
      for J := 0 to 2 do
        if (I <> 1) or (J <> 1) then
          FillCarpet(Board, Row + I * Third, Column + J * Third, Third);
  end;
end;

var
  Board: TBoard;
  Shape: Char;
  N, Size, Row, Column: Integer;
begin
  Read(Shape, N);
  Size := IfThen(Shape = 'T', 2, 3) ** N;
  SetLength(Board, Size, Size);
  if Shape = 'T' then
    FillTriangle(Board, 0, 0, Size)
  else
    FillCarpet(Board, 0, 0, Size);
  for Row := 0 to Size - 1 do
  begin
    for Column := 0 to Size - 1 do
      Write(CellSymbols[Board[Row, Column]]);
    WriteLn;
  end;
end.
