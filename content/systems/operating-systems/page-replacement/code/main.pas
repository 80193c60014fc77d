// Zastępowanie stron: liczy braki stron dla czterech reguł wyboru ofiary.
// Wejście: n i liczba ramek k, a potem n numerów stron.
// Wyjście: liczby braków dla FIFO, LRU, OPT i algorytmu zegarowego.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

const
  NoPage = -1;

type
  TPolicy = (Fifo, Lru, Opt);
  TIntegers = array of Integer;

function CreateArray(Count, Value: Integer): TIntegers;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Count);
  for I := 0 to Count - 1 do
    Result[I] := Value;
end;

// Zwraca długość tablicy, gdy od indeksu Start wartość nie występuje.
function FindIndex(const Items: TIntegers; Value: Integer;
  Start: Integer = 0): Integer;
begin
  Result := Start;
  while (Result < Length(Items)) and (Items[Result] <> Value) do
    Inc(Result);
end;

function CountPageFaults(const Pages: TIntegers; FrameCount: Integer;
  Policy: TPolicy): Integer;
var
  Frames, Keys: TIntegers;
  Time, Frame: Integer;
begin
  Frames := CreateArray(FrameCount, NoPage);
  // Ofiarę wskazuje najmniejszy klucz, więc puste ramki idą pierwsze.
  Keys := CreateArray(FrameCount, -1);
  Result := 0;
  for Time := 0 to High(Pages) do
  begin
    Frame := FindIndex(Frames, Pages[Time]);
    if Frame = FrameCount then
    begin
      Inc(Result);
      Frame := FindIndex(Keys, MinIntValue(Keys));
      Frames[Frame] := Pages[Time];
      Keys[Frame] := Time;
    end;
    if Policy = Lru then
      Keys[Frame] := Time
    else if Policy = Opt then
      Keys[Frame] := Length(Pages) - FindIndex(Pages, Pages[Time], Time + 1);
  end;
end;

function CountClockFaults(const Pages: TIntegers; FrameCount: Integer): Integer;
var
  Frames: TIntegers;
  Referenced: array of Boolean = nil;
  Hand, Page, Frame: Integer;
begin
  Frames := CreateArray(FrameCount, NoPage);
  SetLength(Referenced, FrameCount);
  Hand := 0;
  Result := 0;
  for Page in Pages do
  begin
    Frame := FindIndex(Frames, Page);
    if Frame = FrameCount then
    begin
      Inc(Result);
      // Najpóźniej po pełnym obiegu wskazówka trafi na wyzerowany bit.
      while Referenced[Hand] do
      begin
        Referenced[Hand] := False;
        Hand := (Hand + 1) mod FrameCount;
      end;
      Frame := Hand;
      Frames[Frame] := Page;
      Hand := (Hand + 1) mod FrameCount;
    end;
    Referenced[Frame] := True;
  end;
end;

var
  Pages: TIntegers;
  Policy: TPolicy;
  N, FrameCount, I: Integer;
begin
  Read(N, FrameCount);
  Pages := CreateArray(N, NoPage);
  for I := 0 to N - 1 do
    Read(Pages[I]);
  for Policy in TPolicy do
    Write(CountPageFaults(Pages, FrameCount, Policy), ' ');
  WriteLn(CountClockFaults(Pages, FrameCount));
end.
