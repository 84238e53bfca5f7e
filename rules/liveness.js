const DIRECTIONS = { left: 1, right: -1 };
const width = ({ breadth, yaw }) => breadth / Math.cos((yaw * Math.PI) / 180);

export function followsPrompts(front, steps, faces) {
  return steps.every((step, index) => {
    const face = faces[index];
    if (!face) return false;
    if (step === 'front') return Math.abs(face.yaw) <= 15;
    return (face.yaw - front.yaw) * DIRECTIONS[step] >= 18 && width(face) / width(front) >= 0.92;
  });
}
