' Programowanie dynamiczne na maskach bitowych: najtańszy przydział zadań.
' Wejście: n (najwyżej 20), a potem koszty n zadań dla każdej z n osób.
' Wyjście: najmniejszy łączny koszt, a pod nim zadania kolejnych osób.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Globalization
Imports System.Numerics

Module Program
    Function AssignTasks(
        costs As Integer(,)
    ) As (Cost As Long, Tasks As Integer())
        Dim n As Integer = costs.GetLength(0)
        Dim fullMask As Integer = (1 << n) - 1
        Dim bestCosts(fullMask) As Long
        Dim lastTasks(fullMask) As Integer
        For mask As Integer = 1 To fullMask
            ' Zadania z maski dostało tyle pierwszych osób, ile ma ona jedynek.
            Dim person As Integer = BitOperations.PopCount(CUInt(mask)) - 1
            bestCosts(mask) = Long.MaxValue
            For task As Integer = 0 To n - 1
                Dim bit As Integer = 1 << task
                If (mask And bit) = 0 Then
                    Continue For
                End If
                Dim cost As Long = bestCosts(mask Xor bit) + costs(person, task)
                If cost < bestCosts(mask) Then
                    bestCosts(mask) = cost
                    lastTasks(mask) = task
                End If
            Next
        Next

        ' Cofamy zapamiętane wybory, od ostatniej osoby do pierwszej.
        Dim tasks(n - 1) As Integer
        Dim remaining As Integer = fullMask
        For person As Integer = n - 1 To 0 Step -1
            tasks(person) = lastTasks(remaining)
            remaining = remaining Xor (1 << tasks(person))
        Next
        Return (bestCosts(fullMask), tasks)
    End Function

    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim costs(n - 1, n - 1) As Integer
        For person As Integer = 0 To n - 1
            For task As Integer = 0 To n - 1
                costs(person, task) = Integer.Parse(tokens.Dequeue())
            Next
        Next

        Dim best = AssignTasks(costs)

        Console.WriteLine(best.Cost)
        Console.WriteLine(String.Join(" ", best.Tasks))
    End Sub
End Module
