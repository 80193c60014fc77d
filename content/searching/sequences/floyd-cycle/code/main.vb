' Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
' Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
' Wyjście: długość ogona i długość cyklu.
Option Strict On
Option Infer On

Imports System

Module Program
    Function FindCycle(
        f As Func(Of Long, Long), start As Long
    ) As (TailLength As Long, CycleLength As Long)
        Dim tortoise As Long = f(start)
        Dim hare As Long = f(f(start))
        While tortoise <> hare
            tortoise = f(tortoise)
            hare = f(f(hare))
        End While

        ' Zając wyprzedza start o pełne okrążenia, więc w równym tempie
        ' obaj dotrą do początku cyklu jednocześnie.
        tortoise = start
        Dim tailLength As Long = 0
        While tortoise <> hare
            tortoise = f(tortoise)
            hare = f(hare)
            tailLength += 1
        End While

        ' Żółw stoi, a zając mierzy jedno okrążenie.
        hare = f(tortoise)
        Dim cycleLength As Long = 1
        While tortoise <> hare
            hare = f(hare)
            cycleLength += 1
        End While
        Return (tailLength, cycleLength)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim start As Long = Long.Parse(tokens(0))
        Dim increment As Long = Long.Parse(tokens(1))
        Dim modulus As Long = Long.Parse(tokens(2))

        Dim cycle = FindCycle(
            Function(x) (x * x + increment) Mod modulus, start)

        Console.WriteLine($"{cycle.TailLength} {cycle.CycleLength}")
    End Sub
End Module
