// Wypełnianie obszaru: przemalowuje jednobarwny obszar wskazanego piksela.
// Wejście: szerokość i wysokość, wiersze obrazu, piksel x y, nowy kolor (znak).
// Wyjście: liczba zmienionych pikseli i obraz po wypełnieniu.
program Main;

{$mode objfpc}{$H+}

uses
  Types;

type
  TImage = array of array of Char;

const
  Offsets: array[0..3] of TPoint = (
    (X: 0; Y: -1), (X: 1; Y: 0), (X: 0; Y: 1), (X: -1; Y: 0));

function HasColor(const Image: TImage; P: TPoint; Color: Char): Boolean;
begin
  Result := (P.Y >= 0) and (P.Y < Length(Image)) and
    (P.X >= 0) and (P.X < Length(Image[P.Y])) and (Image[P.Y, P.X] = Color);
end;

function FloodFill(var Image: TImage; Start: TPoint; NewColor: Char): Integer;
var
  OldColor: Char;
  Queue: array of TPoint = nil;
  Head, Tail: Integer;
  Offset, Neighbor: TPoint;
begin
  OldColor := Image[Start.Y, Start.X];
  // Bez zmiany koloru nie dałoby się rozpoznać odwiedzonych pikseli.
  if OldColor = NewColor then
    Exit(0);
  // Rezerwujemy miejsce na największy możliwy obszar, czyli cały obraz.
  SetLength(Queue, Length(Image) * Length(Image[0]));
  Image[Start.Y, Start.X] := NewColor;
  Queue[0] := Start;
  Head := 0;
  Tail := 1;
  while Head < Tail do
  begin
    for Offset in Offsets do
    begin
      Neighbor := Queue[Head] + Offset;
      if HasColor(Image, Neighbor, OldColor) then
      begin
        // Malujemy od razu, aby piksel trafił do kolejki tylko raz.
        Image[Neighbor.Y, Neighbor.X] := NewColor;
        Queue[Tail] := Neighbor;
        Inc(Tail);
      end;
    end;
    Inc(Head);
  end;
  Result := Tail;
end;

var
  Image: TImage;
  Start: TPoint;
  NewColor: Char;
  Width, Height, X, Y: Integer;
begin
  ReadLn(Width, Height);
  SetLength(Image, Height, Width);
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 1 do
      Read(Image[Y, X]);
    ReadLn;
  end;
  ReadLn(Start.X, Start.Y);
  Read(NewColor);
  WriteLn(FloodFill(Image, Start, NewColor));
  for Y := 0 to Height - 1 do
  begin
    for X := 0 to Width - 1 do
      Write(Image[Y, X]);
    WriteLn;
  end;
end.
