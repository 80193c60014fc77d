// Kolejka w buforze cyklicznym o stałej pojemności c.
// Wejście: c i q, a potem q poleceń: enqueue x, dequeue, front lub size.
// Wyjście: odpowiedzi; NIE przy pełnej kolejce, BRAK przy pustej.
program Main;

{$mode objfpc}{$H+}

uses
  SysUtils;

type
  // Kolejka zaczyna się w Head, a za ostatnią komórką wraca do pierwszej.
  TCircularQueue = record
    Items: array of Int64;
    Head, Size: Integer;
  end;

function CreateQueue(Capacity: Integer): TCircularQueue;
begin
  Result := Default(TCircularQueue);
  SetLength(Result.Items, Capacity);
end;

// Zwraca False, gdy kolejka jest pełna.
function Enqueue(var Queue: TCircularQueue; Value: Int64): Boolean;
begin
  if Queue.Size = Length(Queue.Items) then
    Exit(False);
  Queue.Items[(Queue.Head + Queue.Size) mod Length(Queue.Items)] := Value;
  Inc(Queue.Size);
  Result := True;
end;

function GetFront(const Queue: TCircularQueue): Int64;
begin
  if Queue.Size = 0 then
    raise Exception.Create('queue is empty');
  Result := Queue.Items[Queue.Head];
end;

function Dequeue(var Queue: TCircularQueue): Int64;
begin
  Result := GetFront(Queue);
  Queue.Head := (Queue.Head + 1) mod Length(Queue.Items);
  Dec(Queue.Size);
end;

var
  Queue: TCircularQueue;
  Capacity, CommandCount, I: Integer;
  Line: string;
  Tokens: TStringArray;
begin
  ReadLn(Capacity, CommandCount);
  Queue := CreateQueue(Capacity);
  for I := 1 to CommandCount do
  begin
    ReadLn(Line);
    Tokens := Line.Split([' ']);
    if Tokens[0] = 'enqueue' then
    begin
      if not Enqueue(Queue, StrToInt64(Tokens[1])) then
        WriteLn('NIE');
    end
    else if Tokens[0] = 'size' then
      WriteLn(Queue.Size)
    else if Queue.Size = 0 then
      WriteLn('BRAK')
    else if Tokens[0] = 'dequeue' then
      WriteLn(Dequeue(Queue))
    else
      WriteLn(GetFront(Queue));
  end;
end.
