' Krzywe eliptyczne: mnożenie punktu modulo p, tylko do nauki.
' Wejście: p, a, b, liczba zapytań, a potem trójki k, x, y.
' Wyjście: punkt k * (x, y), INF albo BRAK dla punktu spoza krzywej.
Option Strict On

Imports System
Imports System.Numerics

NotInheritable Class Point
    Public ReadOnly Property X As Long
    Public ReadOnly Property Y As Long

    Public Sub New(x As Long, y As Long)
        Me.X = x
        Me.Y = y
    End Sub
End Class

' Punktem w nieskończoności jest Nothing.
NotInheritable Class EllipticCurve
    Private ReadOnly _p, _a, _b As Long

    Public Sub New(p As Long, a As Long, b As Long)
        _p = p
        _a = a
        _b = b
    End Sub

    Public Function ContainsPoint(x As Long, y As Long) As Boolean
        Dim right As Long = ReduceModulo(x * x + _a) * x + _b
        Return (right - y * y) Mod _p = 0
    End Function

    Public Function AddPoints(first As Point, second As Point) As Point
        If first Is Nothing OrElse second Is Nothing Then
            Return If(first, second)
        End If
        ' Prosta pionowa, w tym styczna w punkcie z y = 0.
        If first.X = second.X AndAlso (first.Y + second.Y) Mod _p = 0 Then
            Return Nothing
        End If
        Dim slope As Long
        If first.X = second.X Then
            ' Reszta wzięta przed mnożeniem przez 3 zapobiega przepełnieniu.
            Dim square As Long = ReduceModulo(first.X * first.X)
            slope = DivideModulo(3 * square + _a, 2 * first.Y)
        Else
            slope = DivideModulo(second.Y - first.Y, second.X - first.X)
        End If
        Dim x As Long = ReduceModulo(slope * slope - first.X - second.X)
        Return New Point(x, ReduceModulo(slope * (first.X - x) - first.Y))
    End Function

    Public Function MultiplyPoint(k As Long, point As Point) As Point
        Dim result As Point = Nothing
        ' Suma result + k * point jest po każdym obrocie ta sama.
        While k > 0
            If k Mod 2 = 1 Then
                result = AddPoints(result, point)
            End If
            point = AddPoints(point, point)
            k \= 2
        End While
        Return result
    End Function

    Private Function ReduceModulo(value As Long) As Long
        Return (value Mod _p + _p) Mod _p
    End Function

    ' Z małego twierdzenia Fermata odwrotność to potęga o wykładniku p - 2.
    Private Function DivideModulo(numerator As Long,
                                  denominator As Long) As Long
        Dim inverse As Long = CLng(BigInteger.ModPow(denominator, _p - 2, _p))
        Return ReduceModulo(ReduceModulo(numerator) * inverse)
    End Function
End Class

Module Program
    Sub Main()
        Dim tokens As String() = Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries)
        Dim numbers As Long() =
            Array.ConvertAll(tokens, Function(token) Long.Parse(token))
        Dim curve As New EllipticCurve(numbers(0), numbers(1), numbers(2))
        Dim count As Integer = CInt(numbers(3))
        For i As Integer = 0 To count - 1
            Dim k As Long = numbers(4 + 3 * i)
            Dim x As Long = numbers(5 + 3 * i)
            Dim y As Long = numbers(6 + 3 * i)
            If curve.ContainsPoint(x, y) Then
                Dim result As Point = curve.MultiplyPoint(k, New Point(x, y))
                Console.WriteLine(
                    If(result Is Nothing, "INF", $"{result.X} {result.Y}"))
            Else
                Console.WriteLine("BRAK")
            End If
        Next
    End Sub
End Module
