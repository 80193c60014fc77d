' Naturalna funkcja sklejana trzeciego stopnia: gładko łączy dane punkty.
' Wejście: n >= 2 i q, potem n par x y (x rosnąco) oraz q argumentów.
' Wyjście: q wartości funkcji sklejanej, po jednej w wierszu.
Option Strict On

Imports System
Imports System.Globalization

NotInheritable Class CubicSpline
    Private ReadOnly x As Double()
    Private ReadOnly y As Double()
    Private ReadOnly moments As Double()

    Sub New(x As Double(), y As Double())
        Me.x = x
        Me.y = y
        moments = ComputeMoments()
    End Sub

    Function Evaluate(t As Double) As Double
        Dim i As Integer = FindInterval(t)
        Dim h As Double = x(i + 1) - x(i)
        Dim v As Double = (t - x(i)) / h
        Dim u As Double = 1 - v
        Dim correction As Double =
            (u ^ 3 - u) * moments(i) + (v ^ 3 - v) * moments(i + 1)
        Return u * y(i) + v * y(i + 1) + correction * h * h / 6
    End Function

    Private Function FindInterval(t As Double) As Integer
        ' Szukamy wśród węzłów wewnętrznych, więc zwrócimy od 0 do n - 2.
        ' Wynik ujemny to negacja bitowa indeksu następnego węzła.
        Dim index As Integer = Array.BinarySearch(x, 1, x.Length - 2, t)
        Return If(index >= 0, index, (Not index) - 1)
    End Function

    ' Wyznacza drugie pochodne w węzłach algorytmem Thomasa.
    Private Function ComputeMoments() As Double()
        Dim n As Integer = x.Length
        Dim h(n - 2), slopes(n - 2) As Double
        For i As Integer = 0 To n - 2
            h(i) = x(i + 1) - x(i)
            slopes(i) = (y(i + 1) - y(i)) / h(i)
        Next
        Dim diagonal(n - 1), rightSide(n - 1) As Double
        For i As Integer = 1 To n - 2
            diagonal(i) = 2 * (h(i - 1) + h(i))
            rightSide(i) = 6 * (slopes(i) - slopes(i - 1))
            If i > 1 Then
                Dim factor As Double = h(i - 1) / diagonal(i - 1)
                diagonal(i) -= factor * h(i - 1)
                rightSide(i) -= factor * rightSide(i - 1)
            End If
        Next
        ' Na obu końcach zostają zera: to warunek naturalny.
        Dim result(n - 1) As Double
        For i As Integer = n - 2 To 1 Step -1
            result(i) = (rightSide(i) - h(i) * result(i + 1)) / diagonal(i)
        Next
        Return result
    End Function
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim n As Integer = Integer.Parse(tokens(0))
        Dim queryCount As Integer = Integer.Parse(tokens(1))
        Dim x(n - 1), y(n - 1) As Double
        For i As Integer = 0 To n - 1
            x(i) = Double.Parse(tokens(2 + 2 * i))
            y(i) = Double.Parse(tokens(3 + 2 * i))
        Next
        Dim spline As New CubicSpline(x, y)
        For i As Integer = 0 To queryCount - 1
            Dim t As Double = Double.Parse(tokens(2 + 2 * n + i))
            Console.WriteLine(spline.Evaluate(t).ToString("F6"))
        Next
    End Sub
End Module
