// Kolejka monotoniczna: maksimum każdego okna złożonego z k kolejnych liczb.
// Wejście: n i k, a potem n liczb całkowitych.
// Wyjście: maksima kolejnych okien w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  TValues = array of Int64;

  TCandidate = record
    Position, Value: Int64;
  end;

  // Kandydaci leżą w buforze cyklicznym, a ich wartości maleją.
  // Okno to numery od Left do Right - 1; nie może być dłuższe niż bufor.
  TMonotonicQueue = record
    Candidates: array of TCandidate;
    Head, Size: Integer;
    Left, Right: Int64;
  end;

function CreateQueue(Capacity: Integer): TMonotonicQueue;
begin
  Result := Default(TMonotonicQueue);
  SetLength(Result.Candidates, Capacity);
end;

function GetIndex(const Queue: TMonotonicQueue; Offset: Integer): Integer;
begin
  Result := (Queue.Head + Offset) mod Length(Queue.Candidates);
end;

function GetFront(const Queue: TMonotonicQueue): TCandidate;
begin
  if Queue.Size = 0 then
    raise Exception.Create('queue is empty');
  Result := Queue.Candidates[Queue.Head];
end;

procedure AddValue(var Queue: TMonotonicQueue; Value: Int64);
var
  Tail: Integer;
begin
  if Queue.Right - Queue.Left = Length(Queue.Candidates) then
    raise Exception.Create('queue is full');
  // Starszy element, który nie jest większy, nie będzie już potrzebny.
  while (Queue.Size > 0) and
    (Queue.Candidates[GetIndex(Queue, Queue.Size - 1)].Value <= Value) do
    Dec(Queue.Size);
  Tail := GetIndex(Queue, Queue.Size);
  Queue.Candidates[Tail].Position := Queue.Right;
  Queue.Candidates[Tail].Value := Value;
  Inc(Queue.Size);
  Inc(Queue.Right);
end;

procedure RemoveOldest(var Queue: TMonotonicQueue);
begin
  // Najstarszy element okna mógł zostać wyparty już wcześniej.
  if GetFront(Queue).Position = Queue.Left then
  begin
    Queue.Head := GetIndex(Queue, 1);
    Dec(Queue.Size);
  end;
  Inc(Queue.Left);
end;

function GetMaximum(const Queue: TMonotonicQueue): Int64;
begin
  Result := GetFront(Queue).Value;
end;

function FindWindowMaxima(const Values: TValues; K: Integer): TValues;
var
  Queue: TMonotonicQueue;
  I: Integer;
begin
  Result := nil;
  if K > Length(Values) then
    Exit;
  SetLength(Result, Length(Values) - K + 1);
  Queue := CreateQueue(K);
  for I := 0 to High(Values) do
  begin
    if I >= K then
      RemoveOldest(Queue);
    AddValue(Queue, Values[I]);
    if I >= K - 1 then
      Result[I - K + 1] := GetMaximum(Queue);
  end;
end;

var
  Values: TValues = nil;
  Separator: string = '';
  Maximum: Int64;
  N, K, I: Integer;
begin
  Read(N, K);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  for Maximum in FindWindowMaxima(Values, K) do
  begin
    Write(Separator, Maximum);
    Separator := ' ';
  end;
  WriteLn;
end.
