' Optymalizacja otoczką wypukłą: skok kosztuje kwadrat długości plus c.
' Wejście: n (co najmniej 1) i c, a potem n rosnących położeń.
' Wyjście: najmniejszy koszt trasy z 0 do n - 1, a pod nim jej czujniki.
Option Strict On
Option Infer On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Structure Line
    Public Slope As Long
    Public Intercept As Long
    Public Source As Integer

    Public Function EvaluateAt(x As Long) As Long
        Return Slope * x + Intercept
    End Function
End Structure

NotInheritable Class LowerEnvelope
    Private ReadOnly lines As New List(Of Line)
    ' Proste przed indeksem head opuściły już kolejkę.
    Private head As Integer

    ' Nachylenia kolejnych prostych muszą maleć.
    Public Sub AddLine(line As Line)
        While lines.Count - head >= 2 AndAlso
                IsRedundant(lines(lines.Count - 2), lines.Last(), line)
            lines.RemoveAt(lines.Count - 1)
        End While
        lines.Add(line)
    End Sub

    ' Punkty kolejnych zapytań nie mogą maleć.
    Public Function FindLowestLine(x As Long) As Line
        While lines.Count - head >= 2 AndAlso
                lines(head + 1).EvaluateAt(x) <= lines(head).EvaluateAt(x)
            head += 1
        End While
        Return lines(head)
    End Function

    ' Czy r wyprzedza q nie później, niż q wyprzedza p?
    Private Shared Function IsRedundant(
        p As Line, q As Line, r As Line
    ) As Boolean
        Dim left As Long = (r.Intercept - q.Intercept) * (p.Slope - q.Slope)
        Dim right As Long = (q.Intercept - p.Intercept) * (q.Slope - r.Slope)
        Return left <= right
    End Function
End Class

Module Program
    Function FindCheapestRoute(
        positions As Integer(), fixedCost As Long
    ) As (Cost As Long, Sensors As List(Of Integer))
        Dim envelope As New LowerEnvelope()
        Dim senders(positions.Length - 1) As Integer
        Dim cost As Long = 0
        For i As Integer = 0 To positions.Length - 1
            Dim x As Long = positions(i)
            If i > 0 Then
                Dim lowest As Line = envelope.FindLowestLine(x)
                cost = x * x + fixedCost + lowest.EvaluateAt(x)
                senders(i) = lowest.Source
            End If
            envelope.AddLine(New Line With {
                .Slope = -2 * x, .Intercept = cost + x * x, .Source = i
            })
        Next

        Dim sensors As New List(Of Integer) From {positions.Length - 1}
        While sensors.Last() <> 0
            sensors.Add(senders(sensors.Last()))
        End While
        sensors.Reverse()
        Return (cost, sensors)
    End Function

    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim fixedCost As Long = Long.Parse(tokens(1))
        Dim positions(n - 1) As Integer
        For i As Integer = 0 To n - 1
            positions(i) = Integer.Parse(tokens(i + 2))
        Next

        Dim route = FindCheapestRoute(positions, fixedCost)

        Console.WriteLine(route.Cost)
        Console.WriteLine(String.Join(" ", route.Sensors))
    End Sub
End Module
